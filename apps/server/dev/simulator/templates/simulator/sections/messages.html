{% import "simulator/macros.html" as sim %}

{% call sim.section("Messages", "What the SMS gateway and the mail server received, newest first.", "message-square") %}
  {% call sim.live("sms") %}
    <h3>SMS</h3>
    <ul class="message-list">
      {% for sms in sms_messages %}
        <li><p class="caption">{{ sms.phone|phone }} · {{ sms.sent_at|datetime }}</p><p>{{ sms.text }}</p></li>
      {% else %}
        <li class="muted">Ask for a sign-in code in the app, and it appears here.</li>
      {% endfor %}
    </ul>
  {% endcall %}
  {% call sim.live("mail") %}
    <h3>Mail</h3>
    <ul class="message-list">
      {% for mail in mail_messages %}
        <li>
          <p class="caption">{{ mail.recipient }} · {{ mail.sent_at|datetime }}</p>
          <strong>{{ mail.subject }}</strong>
          <p class="multiline">{{ mail.body }}</p>
          {% if mail.attachment_filename %}
            <details><summary>{{ mail.attachment_filename }}</summary><p class="caption multiline">{{ mail.attachment_text }}</p></details>
          {% endif %}
        </li>
      {% else %}
        <li class="muted">Add an email address in the app's Profile to receive mail.</li>
      {% endfor %}
    </ul>
  {% endcall %}
{% endcall %}
