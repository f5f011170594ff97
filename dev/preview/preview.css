/* Makes the browser draw and behave as a phone does. Nothing here reaches a phone. */

body {
  background: #8a8475;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  user-select: none;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

/*
 * react-native-web draws a switch as a track, a thumb and a hidden input. A selector such as
 * `div:has(input)` would be evaluated again for every change to a list.
 */
[data-testid="switch"] {
  width: 51px !important;
  height: 31px !important;
}

[data-testid="switch"] > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

[data-testid="switch"] > div:nth-child(2) {
  top: 2px !important;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}

[data-testid="switch"]:has(> input:checked) > div:nth-child(2) {
  left: 22px !important;
}

@media (prefers-reduced-motion: no-preference) {
  [role="dialog"] {
    animation: slide-in 260ms cubic-bezier(0.2, 0.9, 0.3, 1);
  }

  [data-testid="backdrop"] {
    animation: fade-in 200ms;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(100%);
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
