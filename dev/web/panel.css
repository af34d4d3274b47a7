:root {
  color-scheme: light dark;
  --card: light-dark(#fff, #1e293b);
  --tint: light-dark(#e8f4ff, #253d5a);
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  margin: 0;
  background: light-dark(#cbd5e1, #020617);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    14px/1.45 Inter-Regular,
    sans-serif;
}
#phone {
  width: 390px;
  height: min(844px, 100dvh - 44px);
  border: 8px solid light-dark(#0f172a, #334155);
  border-radius: 36px;
  box-shadow: 0 24px 60px rgb(15 23 42 / 30%);
}
aside {
  display: grid;
  gap: 12px;
  width: 290px;
  padding: 16px 0;
}
h1,
h2,
b {
  margin: 0;
  font:
    14px Inter-Bold,
    sans-serif;
}
h1 {
  font-size: 20px;
}
p {
  margin: 0;
}
section,
#inbox {
  display: grid;
  gap: 10px;
}
section {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
#inbox {
  max-height: 240px;
  overflow: auto;
}
label {
  display: flex;
  gap: 8px;
  align-items: center;
  cursor: pointer;
}
select,
button {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: inherit;
  font: inherit;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
  cursor: pointer;
}
dialog {
  padding: 12px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
  text-align: right;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog iframe {
  width: min(620px, 84vw);
  height: 78dvh;
  margin-top: 10px;
  border: 0;
  border-radius: 12px;
}
@media (width < 480px) {
  aside {
    display: none;
  }
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
