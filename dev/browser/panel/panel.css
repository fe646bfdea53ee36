#panel {
  border-top: 1px solid var(--border);
  color: var(--text);
  font: 13px/18px Inter-Regular, sans-serif;
}

#panel h2,
#panel h3,
#panel p {
  margin: 0;
}

#panel h2 {
  font: 18px/24px Inter-ExtraBold, sans-serif;
}

#panel h3 {
  color: var(--accent);
  font: 11px/15px Inter-ExtraBold, sans-serif;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

#panel p,
#panel ::placeholder {
  color: var(--secondary);
}

#panel :is(input, select, button) {
  min-width: 44px;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}

#panel button {
  font-family: Inter-SemiBold, sans-serif;
  cursor: pointer;
}

#panel button:disabled {
  opacity: 0.5;
}

#panel input {
  width: 100%;
  border-color: var(--control);
  background: var(--page);
  font-size: 14px;
}

#panel :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

.panel-bar {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
  padding: 4px 8px;
}

.panel-controls {
  display: grid;
  gap: 16px;
  padding: 12px 16px 16px;
}

.panel-controls section {
  display: grid;
  gap: 6px;
}

.panel-field {
  display: grid;
  grid-template-columns: 1fr 160px;
  gap: 6px;
  align-items: center;
}

#panel [role='status']:not(:empty) {
  padding: 4px 0;
  color: var(--warning);
}

@media (max-width: 899.98px) {
  #panel .wide-only,
  #panel .folded {
    display: none;
  }
}

@media (min-width: 900px) {
  #panel {
    display: grid;
    gap: 16px;
    max-height: max(640px, 100dvh - 48px);
    padding: 20px;
    overflow-y: auto;
    border: 1px solid var(--border);
    border-radius: 18px;
    background: var(--card);
  }

  #panel :is(select, button) {
    height: 34px;
  }

  #panel form label {
    display: block;
    margin-bottom: 6px;
    font: 15px/20px Inter-Bold, sans-serif;
  }

  #panel form .wide-only:is(p) {
    margin-top: 6px;
  }

  .panel-bar {
    display: block;
  }

  .panel-bar,
  .panel-controls {
    padding: 0;
  }

  .panel-toggle {
    display: none;
  }
}
