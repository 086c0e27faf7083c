.fill {
  position: absolute;
  width: 100%;
  height: 100%;
}
.viewfinder {
  object-fit: cover;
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
