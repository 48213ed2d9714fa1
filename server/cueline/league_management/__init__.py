"""League operations that also involve invites or results, and the routes and tasks of leagues."""
