.hitherto-question {
  box-sizing: border-box;
  padding-top: 2em;
  font-size: clamp(15px, 1em, 21px);
  text-align: center;
  writing-mode: horizontal-tb;
  break-inside: avoid;
  user-select: none;
}

[data-has-only-plates] .hitherto-question {
  padding-inline: 28px;
}

[data-flow='down'] .hitherto-question {
  width: min(var(--text-width), 320px);
  padding-top: calc(var(--text-height) * 0.3);
}

.hitherto-question-label {
  display: flex;
  align-items: center;
  gap: 14px;
  color: var(--secondary-text);
  font-size: 11px;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.hitherto-question-label::before,
.hitherto-question-label::after {
  content: '';
  flex: 1;
  border-top: 1px solid;
  opacity: 0.3;
}

.hitherto-question-text {
  max-width: 22em;
  margin: 0.9em auto 1em;
  font-style: italic;
  line-height: 1.45;
  text-wrap: balance;
}

.hitherto-question-button {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding: 0 18px;
  border: 1px solid color-mix(in srgb, var(--text) 18%, transparent);
  border-radius: 22px;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 14px;
  vertical-align: top;
}

.hitherto-question-button:active {
  background: color-mix(in srgb, var(--text) 10%, transparent);
}

.hitherto-question-button svg {
  width: 16px;
  height: 16px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
