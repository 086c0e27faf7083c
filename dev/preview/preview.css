.fill {
  position: absolute;
  width: 100%;
  height: 100%;
}
.viewfinder {
  object-fit: cover;
}
/* Centres the parcel's barcode in a wide viewport. */
[data-testid='barcode-scanner'] .viewfinder {
  object-position: 50% 39%;
}
.map-pin {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  line-height: 0;
  cursor: pointer;
  transform-origin: bottom;
  translate: -50%;
}
.map-pin[aria-pressed='true'] {
  z-index: 1;
  scale: 1.35;
}
.date-dialog {
  width: 240px;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  font:
    16px system-ui,
    sans-serif;
}
.date-dialog input {
  box-sizing: border-box;
  width: 100%;
  margin: 12px 0;
  padding: 12px;
  font: inherit;
}
.date-dialog button {
  float: right;
  padding: 12px;
  border: 0;
  background: none;
  color: #0f3d26;
  font: inherit;
  font-weight: 600;
}
.system-bars {
  position: fixed;
  inset: 0;
  /* Above react-native-web's Modal, whose z-index is 9999. */
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  padding: 0 16px;
  color: #fff;
}
.navigation-bar {
  display: grid;
  place-items: center;
}
.navigation-bar::after {
  content: '';
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: #8a938f;
}
