<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gablewise preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Gablewise" src="./app.html"></iframe>
    <aside>
      <h1>Gablewise preview</h1>
      <p>
        Postal codes <b>00418</b>, <b>00419</b> and <b>00420</b> are Larkfield,
        WA, an invented town with records. Elsewhere the model's figures stand
        until you import records.
      </p>
      <section>
        <h2>The phone</h2>
        <label><input type="checkbox" name="offline" /> Offline</label>
        <label
          ><input type="checkbox" name="deny-camera" /> Deny the camera</label
        >
        <label
          ><input type="checkbox" name="deny-gallery" /> Deny the gallery</label
        >
      </section>
      <section>
        <h2><label for="reply">The model's reply</label></h2>
        <select id="reply"></select>
      </section>
      <section>
        <h2>Inbox</h2>
        <div id="inbox"><p>Emails to lenders arrive here.</p></div>
      </section>
    </aside>
    <dialog>
      <form method="dialog"><button>Close</button></form>
      <iframe
        title="Email"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
      ></iframe>
    </dialog>
    <script type="module" src="./panel.js"></script>
  </body>
</html>
