/**
 * The colors of each banded palette, separated by spaces, by name. Their lightness alternates, which
 * separates neighboring parts of an image.
 */
export const BANDED_COLORS_BY_NAME = {
  Abalone:
    '#123c69 #14919b #8ff0d8 #1f6f8b #4b2e9e #b583f0 #fde7f5 #f08ab8 #6a2c8c #167d8f #4fdcb0 #f2ffe0 #39a7d9',
  Brocade:
    '#4f0f3a #a3123f #f0524a #ffd98a #b5651d #5c1230 #c71f4e #ff9a5c #fff3d1 #e0a526 #7a2a1a #d93a4a #ffe3a8',
  Kingfisher:
    '#0b2f73 #0a7fd6 #6df2ff #0891a8 #0d3f66 #12a8d9 #e8fdff #ffc46b #e8620f #7d2a10 #ff8c26 #fff0cf #19b8c7',
  Bismuth:
    '#35188c #2b6bf0 #7df5ee #1a9c86 #f5e663 #e07b1f #b0186e #ff7ac8 #5a1fb0 #2aa1f5 #d9fff2 #f2c12e #d9307f',
  Malachite:
    '#06452f #12a368 #b4f7cf #0a6b4a #2fd18c #084d45 #0f9e8f #e3fff0 #1fb873 #0b5238 #9ccc3d #fff0a8 #c98f1c',
  Agate:
    '#5e2014 #c9501f #ffd9a8 #e07a35 #7a2a1c #f2a66b #fff8ec #8fb3c7 #2c4f70 #6fa0bd #f5efe0 #d98943 #8c2f1b',
  Porcelain:
    '#101f75 #2f5fe0 #eaf3ff #6f9df5 #16309e #8fbaff #ffffff #f0c75e #9c6414 #ffe9ad #4a7ff0 #142680 #cfe2ff',
  Koi: '#0c4552 #1f9aa3 #d4f7f0 #12606e #f7f1e3 #ff7a3d #c9200f #ff9c66 #fffaf0 #ffc233 #e8480f #701418 #ff6b4a',
  'Oil Slick':
    '#26146b #8a1fd1 #ff4fb8 #4a1a85 #1466e0 #19f0d4 #0c5c6b #7de82e #fff36b #f5631f #8c1466 #b86bff #52e5ff',
  'Tiger’s Eye':
    '#4d260c #b86e12 #ffd45c #7a3f0e #e69a1f #fff2bf #c47a16 #54290f #2e5275 #9cc7e0 #6b4214 #f5b32e #fff7db',
  Jewel:
    '#14208f #2f8cff #1b2a7a #c40f3d #ff6b5c #6e0f33 #f59e0b #fff0a3 #8a5a0c #0fa35c #9cf5c4 #0b4f5c #9b4dff',
  Wisteria:
    '#3a2373 #8f6be0 #f3e3ff #b56bd1 #5c2470 #f08ac0 #fff0e8 #f5a98c #8c3f78 #7d8cf0 #dcf2ff #4fb39c #e6ffd9',
};
