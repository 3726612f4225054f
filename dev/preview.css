@font-face {
  font-family: Fraunces-Medium;
  src: url('../assets/fonts/Fraunces-Medium.ttf');
}
@font-face {
  font-family: Manrope-Medium;
  src: url('../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
  background: #090c0e;
  color-scheme: dark;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

.app:empty::after {
  content: 'Loading…';
  margin: auto;
  font-family: Manrope-Medium;
  color: #9aa8ad;
}

.keyboard {
  position: fixed;
  inset: auto 0 0;
  background: #3b4145;
}

.desktop {
  display: grid;
  place-items: center;
  height: 100vh;
  background: #2a2d2e;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
}

/* Each overlay is its own layer, as on a phone, so that a drag repaints only one. */
svg[width='100%'] {
  will-change: transform;
}
