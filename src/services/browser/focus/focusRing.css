/*
 * A black and white ring shows on every fill, in light and dark mode. It is drawn inside the control and over
 * its children, because scroll views clip an outer ring and adjacent rows cover it.
 */
[tabindex='0']:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid black;
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px white;
  pointer-events: none;
}

[tabindex]:not(input, textarea):focus-visible {
  outline: none;
}

/* Scrolls a focused row clear of the buttons that float over its list. */
[id^='list-row-'] [tabindex] {
  scroll-margin-bottom: 88px;
}
