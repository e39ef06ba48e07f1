.conversation {
  display: flex;
  flex-direction: column;
  height: max(440px, 100vh - 124px);
  padding: 0;
}
.notice ~ .split .conversation {
  height: max(440px, 100vh - 190px);
}

/* A reversed column starts scrolled to its end, and stays there as messages arrive. */
.message-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  border-radius: var(--card-radius);
}
.messages {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 24px;
}
.messages > .chip {
  align-self: center;
}

.message {
  display: flex;
  flex-direction: column;
  gap: 4px;
  max-width: min(80%, 520px);
}
.message > p {
  padding: 10px 16px;
  border-radius: 20px;
}
.message > .caption {
  padding: 0 6px;
}
.message-user {
  align-items: flex-start;
  align-self: flex-start;
}
.message-user > p {
  border-bottom-left-radius: 6px;
  background: var(--muted);
}
.message-agent {
  align-items: flex-end;
  align-self: flex-end;
}
.message-agent > p {
  border-bottom-right-radius: 6px;
  background: var(--primary);
  color: var(--on-primary);
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 12px;
  padding: 16px 24px 20px;
  border-top: 1px solid var(--border);
}
.composer > .field {
  flex: 1;
}
