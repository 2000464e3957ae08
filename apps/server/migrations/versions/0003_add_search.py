"""Add search"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# The counterpart of `fold_text`. Explicit collations make it independent of the database's locale.
CREATE_FOLD_FUNCTION = r"""
    CREATE FUNCTION fold_search_text(source text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE
        WHEN octet_length(source) = length(source) THEN lower(source COLLATE "C")
        ELSE replace(replace(replace(
            translate(
                normalize(
                    regexp_replace(
                        lower(normalize(source, NFKD) COLLATE "und-x-icu") COLLATE "C",
                        '[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\ufe0f]', '', 'g'
                    ),
                    NFC
                ),
                '‘’“”đıłøς', $$''""diloσ$$
            ),
            'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
    END
"""

# The counterpart of `build_index_query`. The tokens are the words, and the spans from each other
# character to the next one, which result from writing those characters twice: "a_b.c" becomes
# "a_ _b. .c", and "数据库" becomes "数 数据 据库 库".
# COST makes the planner use the index. PARALLEL UNSAFE prevents a slower, parallel plan.
CREATE_VECTOR_FUNCTION = r"""
    CREATE FUNCTION build_search_vector(user_id uuid, folded_text text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL UNSAFE COST 10000
    RETURN array_to_tsvector(ARRAY(
        SELECT (SELECT left(user_id::text, 8)) || left(token, 16)
        FROM unnest(string_to_array(
            regexp_replace(folded_text, '[^0-9a-z\u00f8-\u02af\u0370-\u052f ]+', ' ', 'g')
            || ' '
            || regexp_replace(folded_text, '[^0-9a-z\u00f8-\u02af\u0370-\u052f ]', '\& \&', 'g'),
            ' '
        )) AS token
        WHERE token <> ''
    ))
"""

CREATE_TRIGGER_FUNCTION = """
    CREATE FUNCTION store_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO search_documents (message_id, conversation_id, user_id, created_at, folded_text)
        SELECT messages.id, conversation_id, user_id, messages.created_at, fold_search_text(content)
        FROM messages JOIN conversations ON conversations.id = conversation_id
        WHERE messages.id = NEW.id
        ON CONFLICT (message_id) DO UPDATE
        SET folded_text = excluded.folded_text, is_indexed = false;
        RETURN NULL;
    END $$
"""

# Deferred like the foreign keys, because a message can be inserted before its conversation.
CREATE_INSERT_TRIGGER = """
    CREATE CONSTRAINT TRIGGER store_search_document_on_insert AFTER INSERT ON messages
    INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.content <> '')
    EXECUTE FUNCTION store_search_document()
"""
CREATE_UPDATE_TRIGGER = """
    CREATE CONSTRAINT TRIGGER store_search_document_on_update AFTER UPDATE OF content ON messages
    INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.content <> OLD.content)
    EXECUTE FUNCTION store_search_document()
"""

INSERT_EXISTING_MESSAGES = """
    INSERT INTO search_documents (message_id, conversation_id, user_id, created_at, folded_text)
    SELECT messages.id, conversation_id, user_id, messages.created_at, fold_search_text(content)
    FROM messages JOIN conversations ON conversations.id = conversation_id
    WHERE content <> ''
"""


def upgrade() -> None:
    op.execute(CREATE_FOLD_FUNCTION)
    op.execute(CREATE_VECTOR_FUNCTION)
    op.add_column(
        "conversations",
        sa.Column(
            "folded_title",
            sa.Text(),
            sa.Computed("fold_search_text(title::text)", persisted=True),
            nullable=False,
        ),
    )
    op.create_table(
        "search_documents",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_indexed", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("folded_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_search_documents_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_search_documents")),
    )
    op.create_index(
        op.f("ix_search_documents_user_id_created_at_message_id"),
        "search_documents",
        ["user_id", "created_at", "message_id"],
    )
    op.create_index(
        "ix_search_documents_unindexed",
        "search_documents",
        ["user_id"],
        postgresql_where=sa.text("NOT is_indexed"),
    )
    op.create_index(
        "ix_search_documents_vector",
        "search_documents",
        [sa.text("build_search_vector(user_id, folded_text)")],
        postgresql_using="gin",
        postgresql_where=sa.text("is_indexed"),
        postgresql_with={"fastupdate": "off"},
    )
    op.execute(CREATE_TRIGGER_FUNCTION)
    op.execute(CREATE_INSERT_TRIGGER)
    op.execute(CREATE_UPDATE_TRIGGER)
    op.execute(INSERT_EXISTING_MESSAGES)


def downgrade() -> None:
    op.execute("DROP FUNCTION store_search_document CASCADE")
    op.drop_table("search_documents")
    op.drop_column("conversations", "folded_title")
    op.execute("DROP FUNCTION build_search_vector, fold_search_text")
