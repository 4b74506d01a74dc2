<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Quintet Glasses Status</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/glasses/assets/page.css" />
    <script type="module" src="/glasses/assets/page.js"></script>
  </head>
  <body>
    <main>
      <noscript>This page needs JavaScript.</noscript>

      <form id="link-form" novalidate hidden>
        <h1 id="link-heading">Link your glasses</h1>
        <p id="link-hint">In Quintet, open Settings and turn on Linked glasses to get a code.</p>
        <label for="code">Link code</label>
        <div class="field">
          <input
            id="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            maxlength="12"
            aria-describedby="link-error"
          />
          <button id="link-button">Link</button>
        </div>
        <p id="link-error" role="alert"></p>
      </form>

      <section id="card" aria-labelledby="title" hidden>
        <h1 id="title" dir="auto"></h1>
        <div class="speaker">
          <div class="avatar">
            <svg viewBox="0 0 24 24" aria-hidden="true"><use id="icon" /></svg>
          </div>
          <p id="headline" role="status"></p>
          <div class="waveform" role="img" aria-label="is speaking">
            <i></i><i></i><i></i><i></i><i></i>
          </div>
        </div>
        <div class="facts">
          <p id="elapsed-time" role="timer"></p>
          <p id="credits"></p>
        </div>
      </section>
    </main>

    <svg class="icons" aria-hidden="true">
      <g id="skeptic">
        <path d="M16.8 10.4a6.4 6.4 0 1 1-12.8 0 6.4 6.4 0 0 1 12.8 0ZM15.2 15.2l5 5" />
      </g>
      <g id="builder">
        <path d="M8.5 8.5 20 20M14.9 9.1 4 20M17.6 2.9a3.7 3.7 0 1 0 3.5 3.5" />
        <path class="solid" d="M2.8 8.6 8.2 3.2h1.9v2.4l-5 5.3Z" />
      </g>
      <g id="strategist">
        <path d="M6.5 21h11.5" />
        <path
          class="solid"
          d="M8.4 17c.3-3 4-4.2 4.4-8.2L7.3 11.7 5.8 10l4-4.6.3-2.2 1.9 1.7c4.3.7 5.4 5.6 4.7 12.1Z"
        />
      </g>
      <g id="humanist">
        <path
          d="M12 20.2C6.5 16.3 3.2 13 3.2 9.2A4.6 4.6 0 0 1 12 7.3a4.6 4.6 0 0 1 8.8 1.9c0 3.8-3.3 7.1-8.8 11Z"
        />
      </g>
      <g id="explorer">
        <circle cx="12" cy="12" r="9.2" />
        <path class="solid" d="m15.3 8.7-2.2 4.4-4.4 2.2 2.2-4.4Z" />
      </g>
      <g id="user">
        <rect class="solid" x="9.5" y="3" width="5" height="10.5" rx="2.5" />
        <path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21" />
      </g>
      <g id="paused"><path class="solid" d="M7 5.5h2.5v13H7ZM14.5 5.5H17v13h-2.5Z" /></g>
      <g id="ended"><path d="m5 12.5 4.5 4.5L19 7.5" /></g>
      <g id="idle">
        <path
          class="solid"
          d="M12 3a2 2 0 1 0 .01 0ZM19 8.1a2 2 0 1 0 .01 0ZM16.3 16.3a2 2 0 1 0 .01 0ZM7.7 16.3a2 2 0 1 0 .01 0ZM5 8.1a2 2 0 1 0 .01 0Z"
        />
      </g>
      <g id="stale"><path d="M20 12a8 8 0 1 1-2.6-5.9L20 8.5M20 3.5v5h-5" /></g>
    </svg>
  </body>
</html>
