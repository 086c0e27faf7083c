.preview-page {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: safe center;
  padding: 20px;
  overflow: auto;
  background: #dfe4e8;
  color: #0f172a;
  font:
    14px system-ui,
    sans-serif;
}
.preview-page iframe {
  flex: none;
  max-height: calc(100vh - 56px);
  border: 8px solid #10151a;
  border-radius: 32px;
  background: #f3f5f7;
  box-shadow: 0 16px 40px rgb(15 23 42 / 25%);
}
.preview-page aside {
  flex: 0 1 620px;
  min-width: 300px;
}
.preview-page h1 {
  margin: 0;
  color: #0f3d26;
  font-size: 22px;
}
.preview-page h1 + p {
  margin: 4px 0 16px;
  color: #475569;
}
.preview-page h2 {
  margin: 0 0 6px;
  font-size: 15px;
}
.preview-page .sections {
  columns: 290px;
  column-gap: 12px;
}
.preview-page section {
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
.preview-page label,
.preview-page .reading {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  color: #475569;
}
.preview-page output {
  max-width: 55%;
  overflow: hidden;
  color: #0f172a;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
  user-select: all;
}
.preview-page input {
  accent-color: #0f3d26;
}
.preview-page input[type='checkbox'] {
  width: 18px;
  height: 18px;
}
.preview-page select,
.preview-page input[list] {
  box-sizing: border-box;
  width: 176px;
  height: 28px;
  padding: 0 6px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
.preview-page button {
  margin: 8px 8px 0 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #0f3d26;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
.preview-page button:active,
.preview-page button:disabled {
  opacity: 0.6;
}
