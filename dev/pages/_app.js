import '../preview.css';

import Head from 'next/head';

/** Gives the page its title, viewport and style sheet. */
export default function PreviewRoot({Component}) {
  return (
    <>
      <Head>
        <title>Filigree</title>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
      </Head>
      <Component />
    </>
  );
}
