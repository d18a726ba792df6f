{# The fields have no maxlength, because a browser would cut pasted text silently. #}

{% macro render_field_attributes(name) -%}
id="{{ name }}" name="{{ name }}" dir="auto" aria-describedby="{{ name }}-note"
{%- if name in errors %} aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro render_note(name, max_length, hint) %}
{% set error = errors.get(name) %}
<p id="{{ name }}-note" class="{{ 'error' if error else 'hint' }}">
  {% if not error %}
  {{ hint }}
  {% elif error.length > max_length %}
  That’s {{ "{:,}".format(error.length) }} characters, and there’s room for {{ "{:,}".format(max_length) }}.
  {% elif error.length == 0 %}
  Add a name that your friend will recognise.
  {% else %}
  One character here can’t be sent. Try typing it instead of pasting.
  {% endif %}
</p>
{% endmacro %}

<form class="card" method="post" action="{{ form_action }}" autocomplete="off">
  <h2>Your honest read</h2>
  <p class="caption">Only your friend sees what you write here, even if others have this link.</p>
  <input type="hidden" name="nonce" value="{{ nonce }}">
  <div class="field">
    <label for="nickname">Nickname</label>
    <input type="text" {{ render_field_attributes("nickname") }} value="{{ values.nickname }}" required>
    {{ render_note("nickname", max_nickname_length, "Your friend sees this beside your read.") }}
  </div>
  <fieldset class="field" id="read"{% if "read" in errors %} aria-describedby="read-note"{% endif %}>
    <legend>Overall</legend>
    <div class="choices">
      {% for read in ["healthy", "mixed", "concerning", "unsure"] %}
      <label><input type="radio" name="read" value="{{ read }}" required{{ " checked" if values.read == read }}>{{ read | capitalize }}</label>
      {% endfor %}
    </div>
    {% if "read" in errors %}
    <p id="read-note" class="error">Choose the one that comes closest.</p>
    {% endif %}
  </fieldset>
  {% for name, label in [("standsOut", "What stands out"), ("wantYouToKnow", "What I’d want you to know")] %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {# An HTML parser drops the first line break in a textarea. #}
    <textarea {{ render_field_attributes(name) }} rows="4">
{{ values[name] }}</textarea>
    {{ render_note(name, max_answer_length, "Optional. Up to {:,} characters.".format(max_answer_length)) }}
  </div>
  {% endfor %}
  <button type="submit">Send my read</button>
</form>
