<p class="card summary">You can delete your Cueline account in the app at any time, even while it is suspended. It cannot be undone.</p>

<h2>How to delete it</h2>
<ol>
  <li>Open Cueline and go to <strong>Profile → Settings</strong>.</li>
  <li>To keep a copy of your matches, first tap <strong>Export my data</strong>.</li>
  <li>Tap <strong>Request data deletion</strong> and confirm.</li>
</ol>
<p><a class="button" href="cueline://settings">Open Settings in the app</a></p>
<p>No longer have the app? Write to {{ contact }} from the address you sign in with.</p>

<h2>At once</h2>
<ul>
  <li>You are signed out on every device and notifications stop.</li>
  <li>Your profile is hidden, and you appear as “Deleted player” everywhere.</li>
  <li>You are withdrawn from leagues and tournaments, and your invites are cancelled.</li>
</ul>

<h2>After {{ purge_delay_days }} days</h2>
<p>Your e-mail address, name, birth date, photo, follows, ratings and the messages and reasons you wrote are erased. Until then, the address cannot be used for a new account.</p>

<h2>What remains</h2>
<ul>
  <li>The scores of your matches, under “Deleted player”, so that your opponents’ ratings and histories stay correct.</li>
  <li>Approved clubs that you suggested, and the results of events that you organized. Unless a moderator has handed an event to someone else, its name, description and prizes are erased.</li>
  <li>If the account was suspended, a keyed hash of its e-mail address, as the <a href="/privacy?lang=en">privacy policy</a> explains.</li>
</ul>
