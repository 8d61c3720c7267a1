<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lintel dev console</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #f4f6fa;
        color: #1b2333;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0;
        padding: 24px;
        border-radius: 0 0 28px 28px;
        background: #0065f4;
        color: #fff;
        text-align: center;
      }
      h2 {
        margin: 0 0 12px;
        font-size: 17px;
      }
      section {
        max-width: 680px;
        margin: 16px auto;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
      }
      form {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        align-items: center;
      }
      input,
      select,
      button {
        padding: 10px 14px;
        border: 1px solid #e3e7ee;
        border-radius: 12px;
        font: inherit;
      }
      button {
        border: 0;
        border-radius: 999px;
        background: #0065f4;
        color: #fff;
        cursor: pointer;
      }
      output {
        font-weight: 600;
      }
      ul {
        margin: 0;
        padding: 0;
        list-style: none;
      }
      ul:empty::after {
        color: #5d6675;
        content: 'None yet';
      }
      li {
        padding: 8px 0;
        white-space: pre-line;
      }
      li + li {
        border-top: 1px solid #e3e7ee;
      }
    </style>
  </head>
  <body>
    <h1>Lintel dev console</h1>
    <section>
      <h2>Try a door</h2>
      <form id="unlock">
        <select name="roomId" aria-label="Room"></select>
        <input name="passcode" aria-label="Passcode" placeholder="Passcode" size="8" required />
        <input name="time" aria-label="Time, if not now" title="Time, if not now" type="datetime-local" />
        <button>Unlock</button>
        <output name="result"></output>
      </form>
    </section>
    <section>
      <h2>Door system response</h2>
      <select id="responseMode" aria-label="Door system response">
        <option value="confirm">Confirm</option>
        <option value="reject">Refuse</option>
        <option value="no_face">Find no face</option>
        <option value="duplicate_passcode">Refuse a passcode as a duplicate</option>
        <option value="capacity_exceeded">Report a full lock</option>
        <option value="door_not_found">Find no door</option>
        <option value="timeout">Time out</option>
        <option value="lost_reply">Apply the request and lose the reply</option>
      </select>
    </section>
    <section>
      <h2>Fingerprint enrolments</h2>
      <ul id="enrolments"></ul>
    </section>
    <section>
      <h2>Messages and sign-in codes</h2>
      <ul id="messages"></ul>
    </section>
    <script type="module">
      const unlockForm = document.getElementById('unlock');
      const modeSelect = document.getElementById('responseMode');

      async function sendRequest(method, path, body) {
        const options = body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
        const response = await fetch(path, { method, ...options });
        return response.status === 204 ? null : response.json();
      }

      /** Leaves the element alone while `items` is unchanged, which keeps a selection in it. */
      function renderItems(element, items, createChild) {
        const itemsJson = JSON.stringify(items);
        if (element.renderedJson !== itemsJson) element.replaceChildren(...items.map(createChild));
        element.renderedJson = itemsJson;
      }

      function createListItem(content) {
        const item = document.createElement('li');
        item.append(content);
        return item;
      }

      function createEnrolmentItem({ id, holderName }) {
        const button = document.createElement('button');
        button.textContent = `Record the finger of ${holderName}`;
        button.onclick = () => sendRequest('POST', '/dev/door/fingerprint', { credentialId: id });
        return createListItem(button);
      }

      async function refreshPage() {
        const [messages, door, rooms] = await Promise.all(
          ['/dev/messages', '/dev/door', '/dev/rooms'].map((path) => sendRequest('GET', path)),
        );
        renderItems(document.getElementById('messages'), messages.reverse().slice(0, 20), (message) =>
          createListItem(`${message.channel} to ${message.recipient}\n${message.body}`),
        );
        renderItems(document.getElementById('enrolments'), door.enrolments, createEnrolmentItem);
        renderItems(unlockForm.roomId, rooms, ({ id, label }) => new Option(label, id));
        modeSelect.value = door.responseMode;
      }

      modeSelect.onchange = () => sendRequest('PUT', '/dev/door', { responseMode: modeSelect.value });
      unlockForm.onsubmit = async (event) => {
        event.preventDefault();
        const { roomId, passcode, time, result } = unlockForm;
        const { isUnlocked } = await sendRequest('POST', '/dev/door/unlock', {
          roomId: roomId.value,
          passcode: passcode.value.trim(),
          timestamp: time.value ? new Date(time.value).toISOString() : undefined,
        });
        result.value = isUnlocked ? 'The door opens' : 'The door stays locked';
      };

      await refreshPage();
      setInterval(refreshPage, 2000);
    </script>
  </body>
</html>
