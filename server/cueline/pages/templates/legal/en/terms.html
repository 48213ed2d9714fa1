<p class="card summary">Report your results honestly, treat other players with respect, and keep your own account to yourself.</p>

<h2>Who runs Cueline</h2>
<p>The operator of this service can be reached at {{ contact }}. By creating an account you agree to these terms.</p>

<h2>Your account</h2>
<ul>
  <li>You must be {{ minimum_age }} or older.</li>
  <li>One person has one account. Anyone who can read your e-mail can sign in as you, so keep it secure.</li>
  <li>Your name and photo must not offend anyone or pretend to be someone else. Upload only photos you have the right to use.</li>
</ul>

<h2>Fair play</h2>
<ul>
  <li>Record only matches that were really played, with the real score.</li>
  <li>Check the results reported against you. One that you neither confirm nor dispute confirms itself after 72 hours.</li>
  <li>Do not lose on purpose, trade wins or use extra accounts to move a rating.</li>
  <li>Do not harass other players. Abusive content is not tolerated, and you can report or block anyone from their profile.</li>
</ul>

<h2>Moderation</h2>
<p>Moderators settle disputes and reports. They can void a match, warn a player or suspend an account, and they give a reason each time. Voiding a match can change later ratings, yours included. A suspended player can still read, export their data and delete their account. To appeal, write to {{ contact }}.</p>

<h2>Leagues, tournaments and clubs</h2>
<p>Players organize these events themselves. The organizer, not the operator, answers for the rules, entry fees and prizes. Cueline takes no payments and no bets. Club details come from players and may be out of date.</p>

<h2>The service</h2>
<p>Cueline is provided as it is and may sometimes be unavailable. Ratings are unofficial. Nothing here limits the rights that the law gives you as a consumer.</p>

<h2>Leaving</h2>
<p>You can <a href="/account-deletion?lang=en">delete your account</a> at any time. The <a href="/privacy?lang=en">privacy policy</a> explains what happens to your data.</p>
