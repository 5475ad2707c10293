{% extends "console/sidebar_layout.html" %}
{% block title %}Members{% endblock %}
{% block content %}
{% call ui.page_header("Members", "Who can propose, approve and apply changes, and in which ad accounts.") %}
<a class="button primary-solid" href="{{ url_for('.add_invitations') }}">{{ ui.icon("user-plus") }}Invite people</a>
{% endcall %}

{% if invitations %}
<section id="invitations" class="card flush"{% if invitations|selectattr("mail_status", "eq", "pending")|list %} data-refresh{% endif %}>
  <div class="card-title"><h2>Invitations</h2><span class="secondary">{{ invitations|length }} open</span></div>
  <ul class="rows">
    {% for invitation in invitations %}
    <li class="row wrapping">
      {{ ui.tinted_icon("mail", "neutral") }}
      {{ ui.row_text(invitation.email, invitation.role|title ~ " · " ~ lists.access_summary(invitation)) }}
      <div class="actions">
        {% if invitation.mail_status == "pending" %}{{ ui.badge("Sending", "info") if (get_now() - invitation.created_at).total_seconds() < 30 else ui.badge("Email delayed, retrying", "warning") }}
        {% elif invitation.mail_status == "undeliverable" %}{{ ui.badge("Address rejected", "danger") }}
        {% elif invitation.expires_at <= get_now() %}{{ ui.badge("Expired", "warning") }}
        {% else %}{{ ui.badge("Sent, expires " ~ invitation.expires_at|relative_time) }}{% endif %}
        {{ forms.post_button("Resend", url_for(".post_resend_invitation", invitation_id=invitation.id), "button quiet", "Resend to " ~ invitation.email) }}
        {{ forms.post_button("Revoke", url_for(".post_revoke_invitation", invitation_id=invitation.id), "button quiet danger-text", "Revoke for " ~ invitation.email) }}
      </div>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<section class="card flush">
  <div class="card-title"><h2>Team</h2><span class="secondary">{{ members|length|count_of("member") }}</span></div>
  <ul class="rows">
    {% for member in members %}
    {% set cells %}
    {{ ui.avatar(member.user.name) }}
    {{ ui.row_text(member.user.name ~ (" (you)" if member == g.membership else ""), member.user.email) }}
    <span class="member-access">
      <span>{{ lists.role_badge(member.role) }}</span>
      <span class="secondary">{{ "All permissions" if member.is_admin else member.permissions|join(", ")|capitalize or "Read only" }}</span>
      <span class="secondary">{{ lists.access_summary(member) }}</span>
    </span>
    {% endset %}
    <li>
      {% if member in manageable_members %}<a class="row member-row" href="{{ url_for('.edit_member', user_id=member.user_id) }}">{{ cells }}{{ ui.icon("chevron-right") }}</a>
      {% else %}<div class="row member-row" title="Only an owner can change an owner.">{{ cells }}{{ ui.icon("lock") }}</div>{% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
{% endblock %}
