"""Enable the extensions that search uses. Both are trusted, so the database's owner can create them."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # A generated column needs an immutable function, which `unaccent` is not declared to be.
    op.execute(
        "CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE "
        "RETURN lower(unaccent('unaccent', value))"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_text")
    op.execute("DROP EXTENSION pg_trgm")
    op.execute("DROP EXTENSION unaccent")
