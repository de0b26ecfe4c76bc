{% extends "backoffice/list.html" %}

{% block row_url %}{{ get_url(".show_business", business_id=row.id) }}{% endblock %}
