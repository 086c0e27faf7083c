/* Maps the Element Plus variables to colors.css. */
:root {
  --el-font-family: Inter, system-ui, sans-serif;
  --el-component-size: 36px;
  --el-border-radius-base: 10px;
  --el-border-radius-small: 5px;

  --el-color-white: var(--on-primary);
  --el-color-primary: var(--primary);
  --el-color-primary-dark-2: color-mix(in srgb, var(--primary) 80%, var(--text));
  --el-color-primary-light-3: color-mix(in srgb, var(--primary) 85%, var(--surface));
  --el-color-primary-light-5: color-mix(in srgb, var(--primary) 50%, var(--surface));
  --el-color-primary-light-7: color-mix(in srgb, var(--primary) 30%, var(--surface));
  --el-color-primary-light-8: color-mix(in srgb, var(--primary) 20%, var(--surface));
  --el-color-primary-light-9: color-mix(in srgb, var(--primary) 7%, var(--surface));
  --el-color-success: var(--success);
  --el-color-success-light-8: var(--success-container);
  --el-color-success-light-9: var(--success-container);
  --el-color-warning: var(--warning);
  --el-color-warning-light-9: var(--warning-container);
  --el-color-info: var(--info);
  --el-color-info-light-9: var(--info-container);
  --el-color-error: var(--error);
  --el-color-error-light-8: var(--error-container);
  --el-color-error-light-9: var(--error-container);
  --el-color-danger: var(--error);
  --el-color-danger-dark-2: color-mix(in srgb, var(--error) 80%, var(--text));
  --el-color-danger-light-3: color-mix(in srgb, var(--error) 85%, var(--surface));

  --el-bg-color: var(--surface);
  --el-bg-color-overlay: var(--surface);
  --el-text-color-primary: var(--text);
  --el-text-color-regular: var(--text);
  --el-text-color-secondary: var(--text-variant);
  --el-text-color-placeholder: var(--text-variant);
  --el-border-color: var(--control-border);
  --el-border-color-light: var(--border);
  --el-border-color-lighter: var(--border);
  --el-border-color-extra-light: var(--border);
  --el-fill-color: var(--surface-variant);
  --el-fill-color-light: var(--surface-variant);
  --el-fill-color-lighter: var(--surface-variant);
  --el-fill-color-darker: var(--border);
  --el-fill-color-blank: var(--surface);
  --el-overlay-color-lighter: var(--scrim);
}

.el-button {
  height: var(--el-component-size);
  font-weight: 600;
  text-decoration: none;
}

.el-button + .el-button {
  margin-left: 0;
}

.el-button--small {
  height: 30px;
  border-radius: 8px;
  font-size: 13px;
}

.el-button--large {
  height: 46px;
}

.el-checkbox {
  --el-checkbox-input-width: 16px;
  --el-checkbox-input-height: 16px;
  --el-checkbox-border-radius: 4px;
  --el-checkbox-input-border: 1px solid var(--text-variant);
}

.el-select__wrapper {
  min-height: var(--el-component-size);
}

.el-form--label-top .el-form-item .el-form-item__label {
  margin-bottom: 4px;
  color: var(--text-variant);
  font-size: 13px;
  font-weight: 600;
}

/* In the flow, so that a message of two lines does not cover the next field. */
.el-form-item__error {
  position: static;
  width: 100%;
  padding-top: 4px;
  line-height: 1.4;
}

.el-table {
  --el-table-header-bg-color: var(--surface-variant);
}

.el-table .is-right {
  font-variant-numeric: tabular-nums;
}

.el-table th {
  font-size: 13px;
}

.el-table .cell {
  line-height: 20px;
}

.el-table .el-table__cell:first-child .cell {
  padding-left: 20px;
}

.el-table .el-table__cell:last-child .cell {
  padding-right: 20px;
}

.el-dialog,
.el-message-box {
  max-width: min(var(--el-messagebox-width, 100vw), 100vw - 32px);
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
}

.el-dialog__title,
.el-message-box__title {
  font-weight: 700;
  overflow-wrap: anywhere;
}

.el-message-box__btns {
  gap: 8px;
}

.el-alert {
  padding: 10px 14px;
}

.el-alert__title {
  font-size: 14px;
  line-height: 20px;
}
