@font-face {
  font-family: OpenSans-Regular;
  src: url('../../assets/fonts/OpenSans-Regular.ttf');
}
@font-face {
  font-family: OpenSans-SemiBold;
  src: url('../../assets/fonts/OpenSans-SemiBold.ttf');
}
@font-face {
  font-family: OpenSans-Bold;
  src: url('../../assets/fonts/OpenSans-Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

:root {
  --bar: 48px;
  --top: 0px;
  --left: 0px;
  --width: 100vw;
  --height: 100dvh;
  --corner: 0px;
}

body {
  margin: 0;
  overflow: hidden;
}

/* The phone's screen. Each modal is a `div` in the body, and belongs in it too. */
#app,
body > div {
  position: fixed;
  top: calc(var(--top) + var(--bar));
  left: var(--left);
  display: flex;
  width: var(--width);
  height: calc(var(--height) - var(--bar));
  border-radius: 0 0 var(--corner) var(--corner);
  contain: paint;
}

/* Or the browser scrolls a sheet's box to reach the focus while it slides in. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

#status-bar {
  position: fixed;
  top: var(--top);
  left: var(--left);
  width: var(--width);
  height: var(--bar);
  border-radius: var(--corner) var(--corner) 0 0;
}

#controls {
  position: fixed;
  inset: var(--bar) 0 0;
  z-index: 1;
}

@media (min-width: 900px) {
  :root {
    --top: calc((100dvh - var(--height)) / 2);
    --left: max(24px, (100vw - 1240px) / 2);
    --width: 390px;
    --height: min(100dvh - 32px, 860px);
    --corner: 28px;
  }

  #controls {
    inset: var(--top) var(--left) var(--top)
      calc(var(--left) + var(--width) + 24px);
    border-radius: var(--corner);
  }
}
