@page {
  margin: 16mm 14mm;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 9pt Inter;
  }
}

html {
  font-size: 14px;
  print-color-adjust: exact;
}

body,
main {
  display: block;
  min-height: 0;
  margin: 0;
  background: none;
}

main > * {
  margin-top: 12px;
}

.container {
  padding-inline: 0;
}

.hero {
  padding-bottom: 0;
  background: none;
  color: var(--heading);
}

.hero p,
.breadcrumbs {
  color: var(--muted);
}

.brand {
  margin: 0;
}

a {
  text-decoration: none;
}

.card {
  padding: 14px;
}

.map-card {
  padding: 0;
}

.card,
.columns,
tr {
  break-inside: avoid;
}

.columns {
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
}

.photos {
  grid-template-columns: repeat(6, 1fr);
}

th,
td {
  padding-block: 5px;
}

.map-card .map {
  height: 320px;
}

.screen-only,
.leaflet-control-zoom {
  display: none;
}
