/**
 * The native libraries that the npm packages link, vendor or download. Gradle and CocoaPods resolve
 * them, so node_modules lacks their licenses: review this list when a native package changes.
 *
 * `license` names the text files in this directory, joined by `AND` or `WITH`. `notices` are the
 * lines that the license requires before its text.
 */
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

const createLibrary = (name, license, ...notices) => ({name, license, notices});

/** From react-native's third-party-podspecs/ and ReactAndroid/build.gradle.kts. */
const REACT_NATIVE_LIBRARIES = [
  createLibrary(
    'Bolts',
    'BSD-3-Clause',
    'Copyright (c) 2013-present, Facebook, Inc. All rights reserved.',
  ),
  createLibrary('Boost', 'BSL-1.0'),
  createLibrary(
    'double-conversion',
    'BSD-3-Clause',
    'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  ),
  createLibrary(
    'fast_float',
    'MIT',
    'Copyright (c) 2021 The fast_float authors',
  ),
  createLibrary('fbjni', 'Apache-2.0'),
  createLibrary(
    'fmt',
    'MIT',
    'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  ),
  createLibrary('Folly', 'Apache-2.0'),
  createLibrary('Fresco', 'MIT', META_COPYRIGHT),
  createLibrary('GIFLIB', 'MIT', 'Copyright (c) 1997 Eric S. Raymond'),
  createLibrary('glog', 'BSD-3-Clause', 'Copyright (c) 2008, Google Inc.'),
  createLibrary('Infer annotations', 'MIT', META_COPYRIGHT),
  createLibrary('javax.inject', 'Apache-2.0'),
  createLibrary('JSR 305', 'Apache-2.0'),
  createLibrary(
    'OkHttp',
    'Apache-2.0',
    'Includes the Public Suffix List (https://publicsuffix.org/list/public_suffix_list.dat), which is subject to the Mozilla Public License 2.0 (https://mozilla.org/MPL/2.0/).',
  ),
  createLibrary('Okio', 'Apache-2.0'),
  createLibrary(
    'SocketRocket',
    'BSD-3-Clause',
    'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  ),
  createLibrary('SoLoader', 'Apache-2.0'),
  createLibrary('Yoga', 'MIT', META_COPYRIGHT),
];

/** From the external/ directory of Hermes. LLVM also covers Android's C++ runtime. */
const HERMES_LIBRARIES = [
  createLibrary('Dragonbox', 'BSL-1.0', 'Copyright 2020-2025 Junekey Jeon'),
  createLibrary('dtoa', 'dtoa'),
  createLibrary('Hermes', 'MIT', META_COPYRIGHT),
  createLibrary('LLVM', 'Apache-2.0 WITH LLVM-exception'),
];

/** From the members of the prebuilt Skia archives, and react-native-skia's third_party/. */
const SKIA_LIBRARIES = [
  createLibrary(
    'cpufeatures',
    'BSD-2-Clause',
    'Copyright (C) 2010 The Android Open Source Project. All rights reserved.',
  ),
  createLibrary(
    'CSS Color Parser',
    'MIT',
    'Copyright (c) 2012 Dean McNamee',
    'Copyright (c) 2014-2017 Mapbox, Konstantin Käfer',
  ),
  createLibrary(
    'DNG SDK',
    'Adobe-DNG-SDK',
    'This product includes DNG technology under license by Adobe Systems Incorporated.',
  ),
  createLibrary(
    'Expat',
    'MIT',
    'Copyright (c) 1998-2000 Thai Open Source Software Center Ltd and Clark Cooper',
    'Copyright (c) 2001-2025 Expat maintainers',
  ),
  createLibrary(
    'FreeType',
    'FTL',
    'Portions of this software are copyright © The FreeType Project (www.freetype.org). All rights reserved.',
  ),
  createLibrary(
    'HarfBuzz',
    'MIT-Modern-Variant',
    'Copyright © 1998-2023 Google, Inc.; Ebrahim Byagowi; Facebook, Inc.; Mozilla Foundation; Codethink Limited; Nokia Corporation and/or its subsidiary(-ies); Keith Stribley; Martin Hosken and SIL International; Chris Wilson; Behdad Esfahbod; Red Hat, Inc.; David Turner and Werner Lemberg; Igalia S.L.; Matthias Clasen; Khaled Hosny; Adobe, Inc.; Alexei Podtelezhnikov',
  ),
  createLibrary('ICU', 'Unicode-3.0'),
  createLibrary('libgrapheme', 'ISC', 'Copyright 2019-2022 Laslo Hunhold'),
  createLibrary(
    'libjpeg-turbo',
    'IJG AND BSD-3-Clause AND Zlib',
    'This software is based in part on the work of the Independent JPEG Group.',
    'Copyright (C) 1991-2020 Thomas G. Lane, Guido Vollbeding',
    'Copyright (C) 2009-2024 D. R. Commander',
    'Copyright (C) 2015 Viktor Szathmáry',
  ),
  createLibrary(
    'libpng',
    'libpng-2.0',
    'Copyright (c) 1995-2025 The PNG Reference Library Authors; Cosmin Truta; Glenn Randers-Pehrson; Andreas Dilger; Guy Eric Schalnat, Group 42, Inc.',
  ),
  createLibrary(
    'libwebp',
    'BSD-3-Clause',
    'Copyright (c) 2010, Google Inc. All rights reserved.',
  ),
  createLibrary('piex', 'Apache-2.0'),
  createLibrary(
    'Skia',
    'BSD-3-Clause',
    'Copyright 2011 Google Inc.',
    'Copyright 2017 Google LLC',
  ),
  createLibrary('Wuffs', 'Apache-2.0'),
  createLibrary(
    'zlib',
    'Zlib AND BSD-3-Clause',
    'Copyright (C) 1995-2022 Jean-loup Gailly and Mark Adler',
    'Copyright 2017 The Chromium Authors',
  ),
];

/** From the other packages' Gradle files, podspecs and sources. */
const OTHER_LIBRARIES = [
  createLibrary('AndroidX', 'Apache-2.0'),
  createLibrary('AndroidX Media3', 'Apache-2.0'),
  createLibrary(
    'AndroidX Room',
    'Apache-2.0',
    'Includes SQLite, which is in the public domain.',
  ),
  createLibrary('Guava', 'Apache-2.0'),
  createLibrary('Kermit', 'Apache-2.0'),
  createLibrary(
    'Kotlin and kotlinx',
    'Apache-2.0',
    'Copyright JetBrains s.r.o and respective authors and developers',
  ),
  createLibrary('Material Components', 'Apache-2.0'),
  createLibrary('minizip-ng', 'Zlib'),
  createLibrary(
    'SSZipArchive',
    'MIT',
    'Copyright (c) ZipArchive, https://github.com/ZipArchive',
  ),
  createLibrary(
    'ThreadSafeQueue',
    'BSD-2-Clause',
    'Copyright (c) 2013 Juan Palacios',
  ),
  createLibrary(
    'zip4j',
    'Apache-2.0',
    'Copyright 2019 and onwards Srikanth Reddy Lingala',
  ),
];

const NATIVE_LIBRARIES = [
  ...REACT_NATIVE_LIBRARIES,
  ...HERMES_LIBRARIES,
  ...SKIA_LIBRARIES,
  ...OTHER_LIBRARIES,
];

module.exports = {META_COPYRIGHT, NATIVE_LIBRARIES};
