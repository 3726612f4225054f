import {Head, Html, Main, NextScript} from 'next/document';

/** Sets the language of the page, which the accessibility scans require. */
export default function Document() {
  return (
    <Html lang="en">
      <Head />
      <body>
        <Main />
        <NextScript />
      </body>
    </Html>
  );
}
