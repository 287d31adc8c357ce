body {
  display: grid;
  grid-template-columns: 1fr 340px;
  gap: 0 24px;
  margin: 24px;
  background: #09090b;
  color: #f4f4f5;
  font:
    14px/1.6 system-ui,
    sans-serif;
}
header {
  grid-column: 1 / -1;
}
h1,
p {
  margin: 0;
}
h2 {
  color: #f07c00;
  font-size: 15px;
}
main {
  columns: 320px;
}
section {
  break-inside: avoid;
  display: flow-root;
}
form,
li {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid #27272a;
  border-radius: 16px;
  background: #18181b;
}
label,
small,
header p {
  display: block;
  color: #a1a1aa;
}
input,
button {
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 10px;
  border: 1px solid #3f3f46;
  border-radius: 12px;
  background: #09090b;
  color: inherit;
  font: inherit;
}
button {
  margin: 0;
  border: 0;
  background: #f07c00;
  color: #09090b;
  font-weight: 600;
  cursor: pointer;
}
ol {
  padding: 0;
  list-style: none;
}
pre {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
