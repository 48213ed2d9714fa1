<p class="card summary">Cueline keeps what it needs to rate your matches and run your events. It shows no ads, sells nothing about you and does not track where you are.</p>

<h2>Who is responsible</h2>
<p>The operator of this service is responsible for your data. Write to {{ contact }} about anything on this page.</p>

<h2>What we store, and why</h2>
<ul>
  <li><strong>Your e-mail address</strong>, to send sign-in codes and to tell you about a result you have not seen.</li>
  <li><strong>Your birth date</strong>, to check that you are {{ minimum_age }} or older.</li>
  <li><strong>Your name, city and photo</strong>, so that other players can find you. A photo is resized, and its location and camera details are removed before it is stored.</li>
  <li><strong>Your play</strong>: matches, ratings, reputation, badges, invites, and league and tournament entries.</li>
  <li><strong>What you do in the app</strong>: whom you follow or block, your disputes, reports and club suggestions, and your notifications and their settings.</li>
  <li><strong>Your signed-in devices</strong>, to keep you signed in and deliver notifications. Your IP address is used briefly to limit abuse and may appear in server logs.</li>
</ul>

<h2>Who can see it</h2>
<ul>
  <li>Signed-in players see your name, photo, city, ratings, reputation, badges and results.</li>
  <li>No other player sees your e-mail address or birth date, and that includes moderators.</li>
  <li>The time and club of a match you arrange outside a tournament are visible only to you and your opponent.</li>
  <li>An organizer can turn on a public page for an event. Anyone with its link sees entrants’ names and scores. Search engines are told not to index it, and you can see in the app when it is on.</li>
  <li>A player you report is never told who reported them.</li>
</ul>

<h2>Your location</h2>
<p>If you allow it, your position is sent to the server to sort clubs by distance, and is neither stored nor logged. If you suggest a club and choose to pin it where you are, that point is saved as the club’s location.</p>

<h2>Other companies</h2>
<p>Our hosting and mail providers handle data on our behalf. When the app fails, it may send an error report to Sentry with your account number and device model, but without your name or e-mail address.</p>

<h2>Your choices</h2>
<ul>
  <li>Change your name, city and photo in Settings.</li>
  <li>Get a copy of your data with <strong>Settings → Export my data</strong>.</li>
  <li><a href="/account-deletion?lang=en">Delete your account</a>. Your profile is hidden at once and your data is erased {{ purge_delay_days }} days later.</li>
  <li>You may also complain to the data protection authority of your country.</li>
</ul>

<h2>What remains after deletion</h2>
<p>Scores stay in your opponents’ histories under “Deleted player”, because their ratings depend on them. If your account was suspended when you deleted it, we also keep a keyed hash of your e-mail address. The address cannot be read from it; it only lets us recognize that address if it signs up again.</p>
