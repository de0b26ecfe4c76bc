#chat {
  display: flex;
  flex: 0 1 390px;
  flex-direction: column;
  height: min(740px, 100vh - 48px);
  overflow: hidden;
  border-radius: 28px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--border),
    0 20px 50px rgb(0 0 0 / 14%);
}

#chat header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
}

#avatar {
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--channel);
  color: #ffffff;
  font-size: 18px;
  font-weight: 700;
}

#channel-name {
  display: block;
  color: var(--secondary-text);
}

/* The reversed direction keeps the scroll position at the newest message. */
.history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  background: color-mix(in srgb, var(--channel) 5%, var(--page));
}

#messages {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 16px 12px;
  list-style: none;
}

#messages:empty {
  margin: auto;
}

#messages:empty::before {
  content: 'No messages yet. Say hello.';
  color: var(--secondary-text);
}

#messages li {
  align-self: flex-start;
  max-width: 82%;
  padding: 8px 12px 6px;
  border-radius: 18px 18px 18px 4px;
  background: var(--card);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#messages .from-client {
  align-self: flex-end;
  border-radius: 18px 18px 4px;
  background: var(--channel);
  color: #ffffff;
}

#messages :is(img, video, audio, a) {
  display: block;
  max-width: 100%;
  max-height: 260px;
  margin: 4px 0;
  border-radius: 10px;
  color: inherit;
}

#messages time {
  display: block;
  font-size: 11px;
  opacity: 0.8;
  text-align: right;
}

#error:not(:empty) {
  padding: 8px 16px;
  background: light-dark(#fee2e2, #4a1d21);
  color: light-dark(#b91c1c, #fca5a5);
  font-size: 13px;
}

#composer {
  display: flex;
  gap: 4px;
  padding: 12px 12px 14px 8px;
}

#composer input {
  flex: 1;
  min-width: 0;
  padding: 0 16px;
  border-radius: 22px;
  outline-color: var(--channel);
  background: var(--page);
}

#composer button {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 10px;
  border-radius: 22px;
  color: var(--secondary-text);
}

#composer svg {
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

#composer #send {
  background: var(--channel);
  color: #ffffff;
}

#composer #record[aria-pressed='true'] {
  background: #dc2626;
  color: #ffffff;
}

#record[aria-pressed='false'] span {
  display: none;
}
