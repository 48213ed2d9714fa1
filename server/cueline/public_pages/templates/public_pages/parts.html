{% macro render_match(match) %}
  <article class="card match {{ match.state }}">
    <p class="caption">{{ match.caption }}</p>
    {% for side in match.sides %}
      <p class="side {{ side.state }}">
        {% if side.seed %}<span class="seed">{{ side.seed }}</span>{% endif %}
        <bdi class="name">{{ side.name }}</bdi>
        <span class="score">{{ side.score }}</span>
      </p>
    {% endfor %}
  </article>
{% endmacro %}

{% macro render_match_list(match_list) %}
  <section>
    <h2>{{ match_list.title }}</h2>
    <div class="match-list">
      {% for match in match_list.matches %}{{ render_match(match) }}{% endfor %}
    </div>
  </section>
{% endmacro %}

{% macro render_bracket(panel) %}
  <section class="{{ 'idle' if panel.is_idle }}">
    <h2>{{ panel.title }}</h2>
    <div class="bracket" tabindex="0" role="group" aria-label="{{ panel.title }}">
      {% for round in panel.rounds %}
        {% set is_merging = not loop.last and loop.nextitem.matches | length < round.matches | length %}
        <div class="round {{ 'merging' if is_merging }}">
          <h3>{{ round.title }}</h3>
          <ol>
            {% for match in round.matches %}<li>{{ render_match(match) }}</li>{% endfor %}
          </ol>
        </div>
      {% endfor %}
    </div>
  </section>
{% endmacro %}

{% macro render_standings(panel) %}
  <section>
    <h2>{{ panel.title }}</h2>
    <div class="card standings">
      <table>
        <thead>
          <tr>
            <th scope="col" class="position">#</th>
            <th scope="col" class="player">{{ labels.player }}</th>
            {% for column in panel.columns %}
              <th scope="col" class="value">
                <span class="tv-only">{{ column.title }}</span>
                <abbr class="phone-only" title="{{ column.title }}">{{ column.abbreviation }}</abbr>
              </th>
            {% endfor %}
          </tr>
        </thead>
        <tbody>
          {% for row in panel.rows %}
            <tr class="{{ row.zone or '' }}">
              <td class="position">{{ row.position }}</td>
              <th scope="row" class="player">
                {% if row.zone %}<span class="zone" role="img" aria-label="{{ labels[row.zone] }}"></span>{% endif %}
                <bdi>{{ row.name }}</bdi>
              </th>
              {% for cell in row.cells %}<td class="value">{{ cell }}</td>{% endfor %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <p class="legend muted">
      {% for zone in panel.rows | selectattr("zone") | map(attribute="zone") | unique %}
        <span class="{{ zone }}"><span class="zone"></span> {{ labels[zone] }}</span>
      {% endfor %}
    </p>
  </section>
{% endmacro %}

{% macro render_podium(rows) %}
  <section>
    <h2>{{ labels.final_places }}</h2>
    <ol class="podium">
      {% for row in rows %}
        <li class="card {{ 'champion' if row.position == 1 }}">
          <span class="place">{{ row.position }}</span>
          <bdi>{{ row.name }}</bdi>
        </li>
      {% endfor %}
    </ol>
  </section>
{% endmacro %}
