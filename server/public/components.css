.card {
  padding: clamp(16px, 2.5vw, 24px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card > header {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  align-items: baseline;
  justify-content: space-between;
  margin-bottom: 12px;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.figures > div {
  flex: auto;
}

/* Five figures form rows of three and two, rather than four and one. */
@media screen and (480px <= width <= 760px) {
  .figures:has(> :nth-child(5)) > div {
    flex: 0 1 calc((100% - 32px) / 3);
  }
}

/* Four figures form two even rows on a phone. */
@media (max-width: 600px) {
  .figures:has(> :nth-child(4):last-child) > div {
    flex-basis: 40%;
  }
}

/* The fourth of five figures is survival, whose notes need a whole row on a small phone. */
@media (max-width: 380px) {
  .figures > div {
    flex-basis: 40%;
  }

  .figures > :nth-child(4):nth-last-child(2) {
    order: 1;
    flex-basis: 100%;
  }
}

.figures dt {
  color: var(--muted);
  font-size: 0.875rem;
}

.figures .value {
  color: var(--heading);
  font: 600 clamp(1.375rem, 3vw, 2rem) / 1.3 var(--font-heading);
}

.figures .missing {
  padding-block: 6px;
  color: var(--muted);
  font: 600 1.0625rem/1.4 var(--font-heading);
}

.button,
input,
select {
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  color: var(--primary);
  font: 600 0.9375rem var(--font-heading);
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--tint);
  color: var(--on-tint);
}

.button:active {
  opacity: 0.75;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: end;
}

.actions label {
  display: grid;
  flex: 1 1 8rem;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

.actions select {
  appearance: none;
  background: var(--card) url('chevron.svg') right 12px center / 16px no-repeat;
  font-size: 1rem;
  font-weight: 400;
}

.actions .button {
  flex: 1 1 8rem;
}

.downloads .button {
  flex-basis: 14rem;
}

.lookup {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 6px 8px;
  max-width: 24rem;
  margin-top: 20px;
}

.lookup label {
  grid-column: 1 / -1;
  font-size: 0.875rem;
  font-weight: 600;
}

.lookup input::placeholder {
  color: var(--muted);
}

.lookup .button {
  padding-inline: 24px;
  border: 0;
  background: var(--leaf-light);
  color: var(--on-leaf-light);
}

.badge {
  padding: 2px 10px;
  border-radius: 24px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge.dead {
  background: var(--error-tint);
  color: var(--error);
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(136px, 45%), 1fr));
  gap: 12px;
}

.photos a {
  text-decoration: none;
}

.photos img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 1;
  margin-bottom: 4px;
  border-radius: 14px;
  background: var(--tint);
  object-fit: cover;
}

.definitions {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr));
  gap: 16px 32px;
  font-size: 0.875rem;
}

.definitions dt {
  font-weight: 600;
}

.definitions dd {
  color: var(--muted);
  white-space: pre-line;
}

.empty-state {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding-block: 48px;
  text-align: center;
}

.empty-state p {
  max-width: 28rem;
  color: var(--muted);
}

.empty-state .button {
  margin-top: 8px;
}

.illustration .sky {
  fill: var(--tint);
}

.illustration .sun {
  fill: var(--sun);
}

.illustration .ground {
  fill: var(--leaf-light);
}

.illustration .young-leaf {
  fill: var(--leaf);
}

.illustration .stem {
  fill: var(--primary);
}
