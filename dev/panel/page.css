html {
  background: #000;
  color-scheme: dark;
}

/* The transform makes the body the frame for the app's sheets too, which are fixed to it. */
html > body {
  height: calc(100% - 20px);
  margin: 20px auto 0;
  transform: translateX(0);
}

/* Windows wider than a tablet show the app at phone width. */
@media (min-width: 900px) {
  body {
    width: 390px;
  }
}

#root {
  flex-direction: column;
}

#phone {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* A covered screen keeps its layout, as on a phone. Without it, its list would collapse and lose its place. */
#phone div[style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}

#panel,
#banners {
  z-index: 10000;
  font: 13px/20px sans-serif;
  color: #ddd;
}

#panel > button {
  position: absolute;
  top: -20px;
  width: 100%;
  background: #000;
}

#panel > div {
  position: absolute;
  inset-inline: 0;
  display: grid;
  gap: 8px;
  max-height: 90%;
  overflow: auto;
  padding: 12px;
  background: #222;
}

#panel label {
  display: flex;
  justify-content: space-between;
}

#panel fieldset button,
#panel select {
  margin: 2px;
  padding: 4px 8px;
  background: #444;
}

#banners {
  position: absolute;
  inset: 64px 8px auto;
}

#banners p {
  display: flex;
  margin-bottom: 4px;
  border-radius: 12px;
  background: #333;
}

#banners button {
  padding: 8px 12px;
  text-align: left;
}

#date-time {
  box-sizing: border-box;
  width: 100%;
  min-height: 52px;
  padding: 0 12px;
  border: 2px solid #7a6549;
  background: none;
  color: #f3e7d3;
  font: 17px IBMPlexMono_400Regular;
}
