/* The app's design tokens. Print always uses the light palette. */
:root {
  color-scheme: light;
  --primary: #2e7d32;
  --on-primary: #ffffff;
  --heading: #16391a;
  --tint: #e7f2e7;
  --on-tint: #29722d;
  --page: #f5f7f5;
  --card: #ffffff;
  --border: #d7e4d7;
  --input-border: #9fb3a1;
  --map: #edf2e8;
  --map-grid: #dfe8da;
  --map-water: #dcebf0;
  --map-land: #edf2e8;
  --map-border: #b4c5ad;
  --text: #1b1b1b;
  --muted: #55635a;
  --error: #b3261e;
  --error-tint: #fdecea;
  --hero: #16391a;
  --on-hero: #ffffff;
  --on-hero-muted: #d3e6d4;
  --leaf: #66bb6a;
  --leaf-light: #a5d6a7;
  --on-leaf-light: #0b240e;
  --sun: #f9d77e;
  --shadow: 0 2px 8px rgb(22 57 26 / 18%);

  --font-heading: Poppins, Inter, system-ui, sans-serif;
  --font-body: Inter, system-ui, sans-serif;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --primary: #7cc77f;
    --on-primary: #0b240e;
    --heading: #dcf0dd;
    --tint: #203823;
    --on-tint: #93d596;
    --page: #0f1511;
    --card: #19221b;
    --border: #2d3b30;
    --input-border: #607564;
    --map: #151e17;
    --map-grid: #202c22;
    --map-water: #101b20;
    --map-land: #1f2d22;
    --map-border: #41553f;
    --text: #eaefea;
    --muted: #a7b6aa;
    --error: #ffb0a8;
    --error-tint: #3d1f1d;
    --hero: #1f4724;
    --shadow: 0 2px 8px rgb(0 0 0 / 50%);
  }
}
