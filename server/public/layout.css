* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.5 var(--font-body);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
ol {
  margin: 0;
  padding: 0;
}

ul,
ol {
  list-style: none;
}

h1 {
  font: 600 clamp(1.75rem, 4.5vw, 2.5rem) / 1.25 var(--font-heading);
}

h2,
h3,
.tile-title {
  color: var(--heading);
  font: 600 1.0625rem/1.4 var(--font-heading);
}

a {
  color: var(--primary);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.hero :focus-visible {
  outline-color: var(--on-hero);
}

.species {
  font-family: var(--font-body);
  font-style: italic;
}

.note {
  color: var(--muted);
  font-size: 0.8125rem;
}

.container {
  width: 100%;
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: clamp(16px, 3vw, 32px);
}

.hero {
  padding-bottom: 80px;
  background: var(--hero) url('hills.svg') right bottom / auto clamp(96px, 15vw, 180px) no-repeat;
  color: var(--on-hero);
}

.hero a {
  color: inherit;
}

.hero p {
  max-width: 44rem;
  margin-top: 8px;
  color: var(--on-hero-muted);
  text-wrap: balance;
}

.brand {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  min-height: 48px;
  margin-block: 8px 16px;
  font: 600 1.25rem var(--font-heading);
  text-decoration: none;
}

.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  color: var(--on-hero-muted);
  font-size: 0.875rem;
}

.breadcrumbs li {
  display: flex;
  align-items: baseline;
}

.breadcrumbs a {
  overflow-wrap: anywhere;
  padding-block: 12px;
}

.breadcrumbs li + li::before {
  content: '›';
  margin-right: 8px;
}

main {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
  margin-top: -48px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  gap: 16px;
}

.section-title {
  margin-top: 16px;
  font-size: 1.25rem;
}

footer {
  padding-block: 32px;
}
