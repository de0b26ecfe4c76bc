@font-face {
  font-family: Inter;
  src: url('../fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('../fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f3f4f6, #0b1120);
  --card: light-dark(#ffffff, #162032);
  --border: light-dark(#e1e4ea, #2a364d);
  --text: light-dark(#111827, #f3f4f6);
  --secondary-text: light-dark(#5b6472, #9ca8ba);
  --link: light-dark(#2563eb, #7db0ff);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px 64px;
  min-height: 100vh;
  padding: 24px 16px;
}

a {
  color: var(--link);
  font-weight: 600;
}

button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.introduction {
  display: grid;
  flex: 0 1 440px;
  gap: 12px;
}

.introduction p {
  color: var(--secondary-text);
}

.introduction .eyebrow {
  color: var(--link);
  font-size: 13px;
  font-weight: 600;
}

h1 {
  font-size: 32px;
  letter-spacing: -0.02em;
  line-height: 1;
}

h2 {
  margin-top: 12px;
  font-size: 15px;
}

.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 8%);
}

#client {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 12px;
  margin-top: 12px;
  padding: 16px;
}

#client > label {
  display: grid;
  flex: 1 1 160px;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

#client > .wide {
  flex-basis: 100%;
}

#client > label > * {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-size: 15px;
}

.channels {
  display: flex;
  width: 100%;
  padding: 4px;
  border: 0;
  border-radius: 24px;
  background: var(--page);
}

.channels label {
  flex: 1;
  padding: 9px 0;
  border-radius: 20px;
  color: var(--secondary-text);
  cursor: pointer;
  font-weight: 600;
  text-align: center;
}

.channels input {
  position: absolute;
  opacity: 0;
}

.channels label:has(:checked) {
  background: var(--channel);
  color: #ffffff;
}

.channels label:has(:focus-visible) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

#suggestions button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  padding: 13px 16px;
  text-align: left;
}

#suggestions button + button {
  border-top: 1px solid var(--border);
}

#suggestions button:hover {
  color: var(--link);
}

.tag {
  padding: 3px 8px;
  border-radius: 10px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.tag.agent {
  background: light-dark(#ede9fe, #2e2457);
  color: light-dark(#6d28d9, #c4b5fd);
}

.tag.waiting {
  background: light-dark(#fef3c7, #42300f);
  color: light-dark(#92400e, #fcd34d);
}

[data-channel='whatsapp'] {
  --channel: #0b8457;
}

[data-channel='instagram'] {
  --channel: #c13584;
}

[data-channel='messenger'] {
  --channel: #0866ff;
}
