body {
  margin: 0;
  background: #17181c;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* A browser scrolls a hidden overflow to a focused field, which lifts a sheet that is still opening. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

#panel {
  display: none;
  box-sizing: border-box;
  padding: 8px 24px 24px;
  color: #f2f2f4;
  color-scheme: dark;
  font:
    14px/1.4 Nunito-Regular,
    sans-serif;
}

/* The panel is below the app in a narrow window and beside it in a wide one. */
[data-panel-visible='true'] #panel {
  display: block;
}

@media (min-width: 760px) {
  [data-panel-visible='true'] {
    display: grid;
    grid-template-columns: 400px 340px;
    justify-content: center;
  }

  [data-panel-visible='true'] #root {
    outline: 1px solid #34363e;
    /* Makes the column the containing block of fixed-position descendants. */
    transform: translateZ(0);
  }

  /* react-native-web appends each modal to the body. This confines it to the app's column. */
  [data-panel-visible='true'] > div:not(#root) {
    position: fixed;
    inset-block: 0;
    left: calc(50% - 370px);
    width: 400px;
    transform: translateZ(0);
    pointer-events: none;
  }

  [data-panel-visible='true'] > div:not(#root) > * {
    pointer-events: auto;
  }

  #panel {
    height: 100dvh;
    overflow-y: auto;
  }
}

#panel h2 {
  margin: 20px 0 8px;
  color: #a9abb4;
  font:
    12px Nunito-ExtraBold,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

#panel p {
  margin: 0 0 6px;
  color: #a9abb4;
  overflow-wrap: anywhere;
}

#panel label,
#panel button {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 6px;
  padding: 9px 12px;
  border: 0;
  border-radius: 10px;
  background: #25272e;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

#panel button:hover {
  background: #31343d;
}

#panel strong {
  font: inherit;
  font-family: Nunito-ExtraBold, sans-serif;
}

#panel span {
  color: #a9abb4;
}

dialog {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  color-scheme: light dark;
  font:
    16px Nunito-Bold,
    sans-serif;
}

dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

dialog label {
  grid-column: span 2;
}

dialog input,
dialog button {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  font: inherit;
}
