<span class="brand"><img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" />Cueline</span>
