@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dde1e8;
  font:
    14px Inter-Regular,
    sans-serif;
}

/* In a phone-sized window the app fills the viewport and the panel is hidden. */
#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
#panel {
  display: none;
}

@media (min-width: 760px) {
  #phone {
    width: 390px;
    height: clamp(640px, 100dvh - 40px, 844px);
    border-radius: 20px;
    box-shadow: 0 0 0 8px #111827;
  }
  #panel {
    display: block;
    width: 320px;
    max-height: 100dvh;
    overflow-y: auto;
  }
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 10px 0;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
#panel legend {
  float: left;
  width: 100%;
  padding: 4px 0;
  font-family: Inter-Bold;
}
#panel label {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 8px;
}
#panel label span {
  min-width: 64px;
}
#panel input[type='range'] {
  flex: 1;
  min-width: 0;
}
#panel input[type='number'] {
  width: 56px;
}
#panel button {
  padding: 6px 10px;
  font: inherit;
}

/* A browser scrolls a hidden overflow to reveal a focused field; a phone never does. */
#phone [style*='overflow: hidden'] {
  overflow: clip !important;
}
