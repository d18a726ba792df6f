{% set helplines = [
  ("United States", "National Domestic Violence Hotline", "1-800-799-7233"),
  ("England", "National Domestic Abuse Helpline", "0808 2000 247"),
  ("Scotland", "Domestic abuse helpline", "0800 027 1234"),
  ("Wales", "Live Fear Free", "0808 80 10 800"),
  ("Northern Ireland", "Domestic abuse helpline", "0808 802 1414"),
  ("Ireland", "Women’s Aid", "1800 341 900"),
  ("Australia", "1800RESPECT", "1800 737 732"),
  ("New Zealand", "Women’s Refuge", "0800 733 843"),
] %}
<section class="card">
  <h2>Worried about your friend?</h2>
  <p>Stay in touch, and talk when they’re alone: someone else may see their messages. Don’t confront the other person or mention this page to them.</p>
  <p><strong>If anyone is in immediate danger, call your local emergency number.</strong> Otherwise, a helpline is a good place to start.</p>
  <ul class="plain-list helplines">
    {% for region, name, number in helplines %}
    <li><a href="tel:{{ number | replace(' ', '') }}"><span>{{ region }}</span> <span class="address">{{ number }}</span> <span class="caption">{{ name }}</span></a></li>
    {% endfor %}
    <li><a href="https://sheltersafe.ca/" rel="noreferrer"><span>Canada</span> <span class="address">sheltersafe.ca</span> <span class="caption">Local shelters and crisis lines</span></a></li>
    <li><a href="https://findahelpline.com/" rel="noreferrer"><span>Anywhere</span> <span class="address">findahelpline.com</span> <span class="caption">Abuse, suicide and self-harm helplines</span></a></li>
  </ul>
  <p class="hint">Calls and links can show in your phone’s history.</p>
</section>
