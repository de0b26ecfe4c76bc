{% extends "accounts/sign_in.html" %}

{% block title %}Back office{% endblock %}
{% block subtitle %}For the provider’s team. Business staff sign in through the Baton app.{% endblock %}
