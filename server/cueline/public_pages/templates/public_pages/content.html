{% import "public_pages/parts.html" as parts with context %}
<header class="masthead">
  <span class="ball {{ content.game_type }}" aria-hidden="true"></span>
  <div class="headline">
    <h1>{{ content.title }}</h1>
    <p class="muted">{{ content.details | join(" · ") }}</p>
  </div>
  <span class="status {{ 'live' if content.is_live }}">{{ content.status }}</span>
</header>

{% if content.podium or content.match_lists %}
  <aside data-pager="aside" class="{{ 'secondary' if content.standings_panels and not content.podium }}">
    <div class="panels">
      {% if content.podium %}{{ parts.render_podium(content.podium) }}{% endif %}
      {% for match_list in content.match_lists %}{{ parts.render_match_list(match_list) }}{% endfor %}
    </div>
    <nav class="page-buttons" aria-label="{{ labels.side_pages }}"></nav>
  </aside>
{% endif %}

<main data-pager="main">
  <div class="panels">
    {% for panel in content.bracket_panels %}{{ parts.render_bracket(panel) }}{% endfor %}
    {% for panel in content.standings_panels %}{{ parts.render_standings(panel) }}{% endfor %}
    {% if not content.bracket_panels and not content.standings_panels %}
      <p class="card empty muted">{{ labels.no_players }}</p>
    {% endif %}
  </div>
  <nav class="page-buttons" aria-label="{{ labels.main_pages }}"></nav>
</main>
