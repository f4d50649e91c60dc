<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Corporate Card dev console</title>
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <header>
      <h1>Dev console</h1>
      <p id="status" role="status"></p>
    </header>
    <main>
      <div>
        <section>
          <h2>Pay with a card</h2>
          <form id="payment-form">
            <label class="wide"
              >Card
              <select name="cardId" required></select
            ></label>
            <label>Merchant <input name="merchantName" value="Café Elbgold" required /></label>
            <label
              >Amount <input name="amount" type="number" min="0" step="0.01" value="12.50" required
            /></label>
            <label>
              Category
              <select name="mcc">
                <option value="5812">Restaurant</option>
                <option value="7011">Hotel</option>
                <option value="4112">Train</option>
                <option value="4511">Flight</option>
                <option value="4121">Taxi</option>
                <option value="5734">Software</option>
                <option value="5943">Office supplies</option>
                <option value="7311">Advertising</option>
              </select>
            </label>
            <label>Foreign currency <input name="originalCurrency" placeholder="USD" maxlength="3" /></label>
            <label
              >Foreign minor units
              <input name="originalAmountMinor" type="number" min="1" placeholder="5000 for $50"
            /></label>
            <div class="wide buttons">
              <button class="primary" value="/issuer/authorizations">Pay</button>
              <button value="/issuer/captures">Capture without authorization</button>
              <button value="/issuer/refunds">Refund without purchase</button>
              <span id="card-event-buttons" class="buttons"></span>
            </div>
          </form>
        </section>
        <section>
          <h2>Latest on this card</h2>
          <label>
            Amount for the next action
            <input id="action-amount" type="number" min="0.01" step="0.01" placeholder="The whole amount" />
          </label>
          <ul id="transactions"></ul>
        </section>
        <section>
          <h2>Email a receipt</h2>
          <form id="inbound-email-form">
            <label
              >Recipient
              <select name="userId"></select
            ></label>
            <label>Sender <input name="senderName" value="Trattoria Sole" /></label>
            <label>Text <input name="text" value="Total €142.50" /></label>
            <label class="wide">Attachments <input name="files" type="file" multiple /></label>
            <div class="wide buttons"><button>Send email</button></div>
          </form>
        </section>
        <section>
          <h2>Environment</h2>
          <form id="clock-form">
            <label>
              Issuer
              <select id="availability">
                <option>available</option>
                <option>slow</option>
                <option>unreachable</option>
              </select>
            </label>
            <label>
              Wallets
              <select id="wallets">
                <option value="false">not offered</option>
                <option value="true">offered</option>
              </select>
            </label>
            <label>Server time <input name="now" type="datetime-local" required /></label>
            <div class="wide buttons">
              <button>Set clock</button>
              <button type="button" id="run-jobs">Run due jobs</button>
              <small id="now"></small>
            </div>
            <small class="wide">
              The offset persists across restarts. The apps keep this computer's date for labels such as
              “Today”; open a later month in the web app with <samp>/month-end?month=YYYY-MM</samp>.
            </small>
          </form>
        </section>
      </div>
      <div id="side-column">
        <section id="review-section" hidden>
          <h2>Companies under review</h2>
          <ul id="reviews"></ul>
        </section>
        <section>
          <h2>Emails</h2>
          <ul id="emails"></ul>
        </section>
        <section>
          <h2>Pushes</h2>
          <ul id="pushes"></ul>
        </section>
        <section id="xero-section" hidden>
          <h2>Booked in Xero</h2>
          <ul id="bank-transactions"></ul>
        </section>
        <section>
          <h2>Accounts</h2>
          <p>Password of the demo accounts: <code id="password"></code></p>
          <ul id="users"></ul>
        </section>
      </div>
    </main>
  </body>
</html>
