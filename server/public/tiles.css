.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
  gap: 16px;
}

.tile {
  display: flex;
  gap: 16px;
  align-items: center;
  height: 100%;
  padding: 16px;
  color: inherit;
  text-decoration: none;
}

.tile:hover,
.summary:hover {
  border-color: var(--primary);
}

.tile:active,
.summary:active {
  background: var(--tint);
}

.tile > div,
.summary > div {
  min-width: 0;
}

.tile > svg {
  flex: none;
  border-radius: 14px;
  background: var(--tint);
  color: var(--on-tint);
}

.latest > .button {
  justify-self: center;
  margin-bottom: 16px;
}

.summaries {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 28rem), 1fr));
  gap: 16px;
}

.summary {
  display: flex;
  height: 100%;
  min-height: 152px;
  padding: 0;
  overflow: hidden;
  color: inherit;
  text-decoration: none;
}

.summary .cover {
  flex: none;
  width: 176px;
  /* The text sets the card's height, whatever the photo's aspect ratio. */
  contain: size;
  height: auto;
  background: var(--tint);
  color: var(--on-tint);
  object-fit: cover;
}

.summary > div {
  display: grid;
  flex: auto;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-content: center;
  padding: 16px 20px;
}

.summary h3 {
  font-size: 1.25rem;
}

.summary dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
}

.summary dd {
  color: var(--heading);
  font: 600 1.0625rem/1.4 var(--font-heading);
}

@media (max-width: 600px) {
  .summary {
    flex-direction: column;
  }

  .summary .cover {
    width: 100%;
    height: 160px;
  }

  .summary svg.cover {
    height: 96px;
  }

  .summary > div {
    padding: 16px;
  }

  .summary dl {
    column-gap: 16px;
  }
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px;
  align-items: center;
}

.pagination .note {
  grid-column: 2;
}

.pagination [rel='prev'] {
  justify-self: end;
}

.pagination [rel='next'] {
  justify-self: start;
}
