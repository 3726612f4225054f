import Head from 'next/head';

import '../preview.css';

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
