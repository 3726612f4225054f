import {useEffect, useState} from 'react';

import App from '../App';
import {bindBackButton} from './back-button';
import {applyFontScale} from './font-scale';
import {bindKeyboard} from './keyboard';
import {createPreviewServices} from './services';

const isDesktopWindow = () =>
  window.self === window.top &&
  window.matchMedia('(pointer: fine) and (min-width: 600px)').matches;

function PreviewApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    const query = new URLSearchParams(window.location.search);
    bindBackButton();
    if (query.get('keyboard') === 'on') {
      bindKeyboard();
    }
    if (query.has('fontScale')) {
      applyFontScale(Number(query.get('fontScale')));
    }
    createPreviewServices(query).then((previewServices) => {
      // For the browser console and the end-to-end tests.
      window.services = previewServices;
      setServices(previewServices);
    });
  }, []);
  return <main className="app">{services && <App services={services} />}</main>;
}

/** The app with stand-in services. A desktop window shows it in a phone-sized frame. */
export default function Preview() {
  if (!isDesktopWindow()) {
    return <PreviewApp />;
  }
  return (
    <div className="desktop">
      <iframe title="Filigree" src={window.location.href} />
    </div>
  );
}
