@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  background: #39434a;
  font: 14px Roboto-Regular;
}

/* The app fills a small or touch window, below the controls. */
.preview {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}
.preview > header {
  display: flex;
  justify-content: center;
}
.preview > header button {
  height: 24px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
.preview > aside {
  max-height: 36dvh;
  padding: 8px;
  overflow: auto;
  background: #fff;
}
.preview > main {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: hidden;
}
.preview .size {
  display: none;
}

aside fieldset,
aside form {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
aside fieldset {
  margin: 0 0 8px;
  border: 1px solid #c2ccd1;
  border-radius: 8px;
}
aside label {
  display: flex;
  align-items: center;
  gap: 4px;
}
aside [type='number'] {
  width: 56px;
}
aside ul {
  width: 100%;
  max-height: 110px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}

/* A desktop window shows it at the size of a device, beside the controls. */
@media (min-width: 700px) and (pointer: fine) {
  .preview {
    display: grid;
    grid-template: auto minmax(0, 1fr) / auto minmax(0, 1fr);
  }
  .preview > header {
    grid-column: 1 / -1;
  }
  .preview > aside {
    width: 290px;
    max-height: none;
  }
  .preview > main {
    grid-column: 2;
    place-self: center;
    max-width: 100%;
    max-height: 100%;
    border-radius: 20px;
  }
  .preview > .phone {
    width: 390px;
    height: 844px;
  }
  .preview > .tablet {
    width: 1180px;
    height: 820px;
  }
  .preview .size {
    display: block;
    margin-bottom: 8px;
  }
}

.gradient {
  position: absolute;
  inset: 0;
}

.date-picker {
  position: relative;
  flex-grow: 1;
  min-width: 0;
}
.date-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  margin: 8px 0;
  padding: 0;
  border: 0;
  font: 16px Roboto-Regular;
  opacity: 0;
  cursor: pointer;
}
.date-picker input:focus {
  opacity: 1;
}

/* Closer to a phone: no scroll bars, focus boxes or text selection, and a full-size switch. */
main * {
  scrollbar-width: none;
  user-select: none;
}
main input {
  outline: none;
}
main div:has(> [role='switch']) {
  zoom: 1.25;
}
main div:has(> [role='switch']) > div:first-child {
  height: 100%;
}
main div:has(> [role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
  clip-path: circle(40%);
}

/* A phone lets a list scroll from a chart that only pans sideways. A browser must be told. */
div:has(> [role='img']) {
  touch-action: pan-y !important;
}
