.dev-chooser {
  color-scheme: light dark;
  width: min(420px, 100vw - 24px);
  max-width: none;
  padding: 0;
  border: 0;
  border-radius: 20px;
  background: light-dark(#ffffff, #1e293b);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    15px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;
}

.dev-chooser::backdrop {
  background: rgb(2 6 23 / 60%);
}

.dev-chooser form {
  display: grid;
  gap: 8px;
  padding: 20px 16px 8px;
  outline: 0;
}

.dev-chooser :is(h2, strong, .cancel) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: 600;
  font-synthesis: none;
}

.dev-chooser h2 {
  margin: 0;
  font-size: 17px;
  text-align: center;
}

.dev-chooser small {
  color: light-dark(#475569, #cbd5e1);
  font-size: 13px;
}

.dev-chooser h2 + small {
  margin: -4px 0 8px;
  text-align: center;
}

.dev-chooser button {
  border: 0;
  border-radius: 12px;
  font: inherit;
  cursor: pointer;
}

.dev-chooser .choice {
  display: grid;
  grid-template: 1fr 1fr / 44px 1fr;
  column-gap: 12px;
  padding: 6px;
  background: light-dark(#f1f5f9, #334155);
  color: inherit;
  text-align: left;
}

.dev-chooser strong {
  align-self: end;
}

.dev-chooser :is(img, i) {
  grid-row: span 2;
  width: 44px;
  height: 44px;
}

.dev-chooser img {
  border-radius: 7px;
  outline: 1px solid rgb(15 23 42 / 15%);
  object-fit: cover;
  object-position: top;
}

.dev-chooser i {
  background: #3b82f6;
  clip-path: path('M4 11q0-4 4-4h9l4 4h15q4 0 4 4v18q0 4-4 4h-28q-4 0-4-4z');
}

.dev-chooser .cancel {
  height: 48px;
  background: none;
  color: light-dark(#1d4ed8, #93c5fd);
}

.dev-chooser button:hover {
  background: light-dark(#dbeafe, #1e3a5f);
}
