<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Write as a client · Baton</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/client/static/simulator.css" />
    <link rel="stylesheet" href="/dev/client/static/chat.css" />
    <script type="module" src="/dev/client/static/simulator.js"></script>
  </head>
  <body>
    <main>
      <section class="introduction">
        <p class="eyebrow">Baton development</p>
        <h1>Write as a client</h1>
        <p>
          Your messages reach the clinic as they would from Meta. Keep
          <a href="{{ preview_url }}" target="_blank">the app</a> open beside
          this page, then take over and reply.
        </p>

        <form id="client" class="card">
          <fieldset class="channels" aria-label="Channel">
            {% for channel, name in channel_names.items() %}
            <label>
              <input type="radio" name="channel" value="{{ channel }}" />
              {{ name }}
            </label>
            {% endfor %}
          </fieldset>
          <label>
            Your name
            <input name="name" value="Lia Campos" required />
          </label>
          <label id="phone-field">
            Your phone
            <input name="phone" type="tel" value="+55 11 98765-4321" />
          </label>
          <label class="wide">
            Write to
            <select name="businessId">
              {% for business in businesses %}
              <option value="{{ business.id }}">{{ business.name }}</option>
              {% endfor %}
            </select>
          </label>
        </form>

        <h2>Try a message</h2>
        <div id="suggestions" class="card">
          <button value="Can I book an appointment tomorrow?">
            Can I book an appointment tomorrow?
            <span class="tag agent">Agent books</span>
          </button>
          <button value="How much is a cleaning?">
            How much is a cleaning?
            <span class="tag agent">Agent answers</span>
          </button>
          <button value="I would like to talk to a person">
            I would like to talk to a person
            <span class="tag waiting">Waits for the team</span>
          </button>
        </div>
      </section>

      <section id="chat" aria-label="Chat">
        <header>
          <span id="avatar" aria-hidden="true"></span>
          <div>
            <strong id="business-name"></strong>
            <small id="channel-name"></small>
          </div>
        </header>
        <div class="history">
          <ol id="messages" aria-live="polite"></ol>
        </div>
        <p id="error" role="alert"></p>
        <form id="composer">
          <input id="file" type="file" hidden />
          <button id="attach" type="button" aria-label="Send a photo or file">
            <svg viewBox="0 0 24 24"><path d="M12 5v14M5 12h14" /></svg>
          </button>
          <input
            name="text"
            aria-label="Message"
            placeholder="Message"
            autocomplete="off"
            autofocus />
          <button
            id="record"
            type="button"
            aria-label="Record a voice note"
            aria-pressed="false">
            <svg viewBox="0 0 24 24">
              <rect x="9" y="3" width="6" height="11" rx="3" />
              <path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 18v3" />
            </svg>
            <span>Stop and send</span>
          </button>
          <button id="send" aria-label="Send">
            <svg viewBox="0 0 24 24"><path d="M12 19V5M6 11l6-6 6 6" /></svg>
          </button>
        </form>
      </section>
    </main>
  </body>
</html>
