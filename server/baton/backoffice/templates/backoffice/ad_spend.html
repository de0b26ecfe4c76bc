{% extends "backoffice/form.html" %}

{% block title %}Upload ad spend{% endblock %}
{% block subtitle %}{{ business.name }} · {{ business.currency }}{% endblock %}

{% block fields %}
  <p>Export a report from Meta Ads Manager with every campaign and the breakdown by day. The days in the file replace the same days of earlier uploads.</p>
  {{ super() }}
{% endblock %}

{% block submit_button %}<button class="button">Upload</button>{% endblock %}
