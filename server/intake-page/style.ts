/** The app's look (LOOK.md) with the phone's own font, so that nothing else has to load. */
export const style = /* css */ `
:root {
  color-scheme: light dark;
  --ground: #f5f5f5; --card: #fff; --border: #e0e0e0;
  --text: #333; --secondary: #666;
  --link: #1565c0; --error: #c62828; --success: #2e7d32;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121212; --card: #1e1e1e; --border: #383838;
    --text: #e0e0e0; --secondary: #ababab;
    --link: #90caf9; --error: #ff8a80; --success: #81c784;
  }
}
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  margin: 0; background: var(--ground); color: var(--text);
  font: 1rem/1.5 Roboto, system-ui, sans-serif; overflow-wrap: anywhere;
}
header { background: #1976d2; color: #fff; }
header > div, main { max-width: 560px; margin: auto; }
header > div { padding: 18px 25px; }
main { padding: 0 10px; }
h1, h2, p, ul { margin: 0; padding: 0; }
h1 { font-size: 1.25rem; }
h2 { font-size: 1rem; }
section {
  margin: 10px 0; padding: 15px; background: var(--card);
  border: 1px solid var(--border); border-radius: 10px;
}
section > p { margin-top: 4px; color: var(--secondary); }
li { display: flex; align-items: center; margin-top: 10px; }
li > div { flex: 1; min-width: 0; margin-left: 12px; font-size: .875rem; }
.preview {
  flex: none; width: 64px; height: 80px; border-radius: 8px; overflow: hidden;
  background: var(--border); color: var(--text);
  display: flex; align-items: center; justify-content: center;
  font-size: 12px; text-align: center; white-space: pre-line;
}
img { display: block; width: 100%; height: 100%; object-fit: cover; }
.name { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.result { color: var(--secondary); }
.sent .result { color: var(--success); font-weight: 700; }
.failed .result, .refused .result { color: var(--error); }
progress { width: 100%; accent-color: #1976d2; }
.add {
  position: relative; display: block; margin-top: 10px; padding: 16px;
  border: 2px dashed var(--link); border-radius: 8px;
  color: var(--link); font-weight: 500; text-align: center;
}
.add input {
  position: absolute; top: 0; left: 0; width: 100%; height: 100%;
  opacity: 0; cursor: pointer;
}
.add:focus-within { border-style: solid; }
button {
  min-width: 44px; min-height: 44px; border: 0; border-radius: 8px;
  background: none; color: var(--secondary); font: inherit; cursor: pointer;
}
li button { flex: none; font-size: 1.5rem; }
#send { width: 100%; min-height: 48px; background: #1976d2; color: #fff; font-weight: 500; }
footer { padding: 10px 0; bottom: 0; background: var(--ground); }
footer.needed { position: sticky; }
#summary:not(:empty) { margin: 0 15px 10px; text-align: center; font-weight: 500; }
button:active, .add:active { opacity: .6; }
button:disabled { opacity: .4; cursor: default; }
`;
