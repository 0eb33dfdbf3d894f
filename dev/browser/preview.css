html,
body {
  /* A horizontal swipe turns the week page instead of navigating the browser back. */
  overscroll-behavior-x: none;
  background: var(--border);
}

/* A desktop window shows the app at phone size. */
@media (min-width: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
  }

  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 24px);
    box-sizing: border-box;
    /* Stands in for the status bar. */
    padding-top: 16px;
    background: linear-gradient(
      color-mix(in srgb, var(--backgroundGlow) 85%, var(--background)) 50%,
      var(--background) 0
    );
    overflow: hidden;
    border-radius: 28px;
    box-shadow: 0 16px 48px var(--primaryShadow);
  }
}

/* FlashList's pages are not direct children of the scroll view, so pagingEnabled misses them. */
[data-testid='week-page'] {
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

#root input[type='date'],
#root select {
  box-sizing: border-box;
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primaryContainer);
  color: var(--primary);
  font: 16px Inter_600SemiBold;
  outline-color: var(--primary);
  outline-offset: -2px;
}

#root select {
  padding-right: 0;
  border-right: 12px solid transparent;
}

dialog {
  width: min(280px, 100% - 88px);
  padding: 24px;
  border: 0;
  border-radius: 26px;
  background: var(--surface);
  color: var(--secondaryText);
  font: 15px/22px Inter_400Regular;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

dialog h2 {
  margin: 0;
  color: var(--text);
  font: 18px/24px Inter_600SemiBold;
}

dialog form {
  display: flex;
  gap: 8px;
}

dialog button {
  flex: auto;
  min-height: 44px;
  border: 0;
  border-radius: 14px;
  background: var(--border);
  color: var(--text);
  font: 15px Inter_600SemiBold;
  cursor: pointer;
}

dialog button + button {
  background: var(--primary);
  color: var(--onError);
}
