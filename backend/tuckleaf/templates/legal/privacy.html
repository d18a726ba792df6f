{% extends "base.html" %}
{% block title %}Privacy · Tuckleaf{% endblock %}
{% block content %}
<h1>Privacy</h1>
<div class="card notice">
  <p>What you write is yours. Tuckleaf has no feed, no adverts and no tracking. We don’t sell your data, and nothing is shared unless you preview it and send it yourself.</p>
</div>

<h2>What is stored</h2>
<div class="card">
  <p><strong>On your phone:</strong> your diaries, reflections and shares, encrypted with a key that stays on that phone. Signing out erases them.</p>
  <p><strong>On our server, encrypted:</strong> the text of your entries, the names you give people, your reflections, what you shared, your friends’ answers and the names of your devices.</p>
  <p><strong>On our server, not encrypted:</strong> your email address, time zone and plan, when each device was last used, each person’s role, and the times, feelings and labels of your entries. Your password is kept only as a one-way hash.</p>
  <p><strong>If you subscribe:</strong> the store’s reference for the subscription and its end date. The store gets a random account number from us, and we never see your card.</p>
  <p><strong>Logs and crash reports:</strong> the server logs the network address and time of each request, and the app can send a crash report to Sentry. Neither holds diary text, names or your email address.</p>
</div>

<h2>Who can read it</h2>
<div class="card">
  <p><strong>Our server.</strong> It labels your entries and writes Wren’s reflections, so it holds the key to your text. This is not end-to-end encryption: the people who run the server could read it, and a court could order them to. Your words are not sent to an outside AI company.</p>
  <p><strong>Anyone with a link you share.</strong> They see exactly what you previewed, until the link expires or you turn it off. They can copy it or pass the link on.</p>
  <p><strong>Anyone who has your password, or your unlocked phone.</strong> Settings has an app lock, a separate PIN and a list of signed-in devices. No app can hide from monitoring software on the phone itself.</p>
  <p><strong>Anyone who can open your recovery inbox,</strong> because it can reset your password. Choose one that only you can open. We email you only when a code is asked for, and the email doesn’t say what Tuckleaf is.</p>
</div>

<h2>If you write about danger</h2>
<div class="card">
  <p>Software on your phone and on our server looks for signs that you may not be safe. When it finds one, it marks that entry or message and shows you helplines. It can miss things, and it can be wrong.</p>
  <p>No person is alerted. We don’t contact the police, a helpline or anyone else. In immediate danger, call your local emergency number.</p>
</div>

<h2>Taking it with you, and deleting it</h2>
<div class="card">
  <p><strong>Export:</strong> Settings gives you everything as one file.</p>
  <p><strong>An entry or a diary:</strong> deleting erases its text from your phones and our server. A link you already shared keeps its copy until you turn it off or it expires.</p>
  <p><strong>Your account:</strong> open Settings, choose Delete account and enter your password. Everything is removed from our database at once, and every link stops working. We keep only a random account number, so that your other phones erase their copy when they next connect. Earlier backups of the database hold your data until they are discarded.</p>
  <p>Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play.</p>
</div>

<p class="caption">Questions: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. See also the <a href="/terms">terms</a>.</p>
{% endblock %}
