.plot {
  height: 220px;
}

.bar-plot {
  padding: 12px 8px 28px 40px;
}

.line-plot {
  padding: 32px 28px 40px;
}

.plot-missing {
  display: grid;
  place-items: center;
  min-height: 160px;
  padding: 16px;
  border-radius: 14px;
  background: var(--page);
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}

.plot > .chart {
  width: 100%;
  height: 100%;
}

.chart {
  display: block;
  overflow: visible;
}

.chart text {
  fill: var(--muted);
  font-size: 0.75rem;
  paint-order: stroke;
  stroke: var(--card);
  stroke-width: 3;
}

.chart .axis {
  stroke: var(--border);
}

.chart .bar,
.share .bar {
  fill: var(--primary);
}

.chart .area,
.share .track {
  fill: var(--tint);
}

.chart .line {
  fill: none;
  stroke: var(--primary);
  stroke-width: 3;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.chart .dot {
  fill: var(--primary);
  stroke: var(--card);
  stroke-width: 2;
}

.share {
  display: block;
  margin-block: 6px 2px;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 10px 0 10px 12px;
  font-weight: 400;
  text-align: right;
  vertical-align: top;
}

td,
.totals .note span {
  white-space: nowrap;
}

strong {
  font-weight: 600;
}

.totals th:first-child {
  width: 40%;
}

th:first-child {
  padding-left: 0;
  text-align: left;
  overflow-wrap: anywhere;
}

thead th {
  padding-top: 0;
  color: var(--muted);
  font-size: 0.8125rem;
}

tbody tr {
  border-top: 1px solid var(--border);
}

td .note {
  display: block;
  white-space: normal;
}

.trees {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 340px), 1fr));
  gap: 16px;
}

.trees h3 {
  min-width: 0;
}

.trees .card {
  padding: 16px;
}

.card:target {
  outline: 3px solid var(--primary);
  outline-offset: -1px;
  scroll-margin-top: 25vh;
}

.trees .card > header {
  flex-wrap: nowrap;
  margin-bottom: 0;
}

.trees table {
  margin-top: 12px;
}

@media print, (min-width: 761px) {
  .totals {
    table-layout: fixed;
  }

  .totals .survival-column {
    width: 22%;
  }

  .totals thead th:last-child {
    width: 16%;
  }

  .totals .narrow-only {
    display: none;
  }
}

@media screen and (max-width: 760px) {
  .wide-only {
    display: none;
  }

  td .note span:not(.wide-only) {
    display: block;
  }
}

@media (max-width: 380px) {
  .bar-plot :nth-child(even of .bar-label) {
    display: none;
  }
}
