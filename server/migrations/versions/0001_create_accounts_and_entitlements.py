"""Create accounts and entitlements"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "failed_sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_sub", sa.Text(), nullable=False),
        sa.Column("ip_hash", sa.Text(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_sign_ins")),
    )
    op.create_index(
        op.f("ix_failed_sign_ins_auth_sub"), "failed_sign_ins", ["auth_sub"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_sub", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_auth_sub"), "sign_in_codes", ["auth_sub"], unique=False)
    op.create_table(
        "sitters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_sub", sa.Text(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=True),
        sa.Column(
            "default_lang",
            sa.Enum("en", "fr", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "accent_color",
            sa.Enum(
                "pink",
                "blue",
                "green",
                "orange",
                "purple",
                "brown",
                name="accentcolor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("logo_version", sa.Text(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum(
                "free", "pro_yearly", "pro_lifetime", name="plan", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sitters")),
        sa.UniqueConstraint("auth_sub", name=op.f("uq_sitters_auth_sub")),
    )
    op.create_table(
        "entitlements",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_ref", sa.Text(), nullable=False),
        sa.Column("sitter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "visitail.pro.yearly",
                "visitail.pro.lifetime",
                name="productid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "pending",
                "expired",
                "refunded",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sitter_id"],
            ["sitters.id"],
            name=op.f("fk_entitlements_sitter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "purchase_ref", name=op.f("pk_entitlements")),
    )
    op.create_index(op.f("ix_entitlements_sitter_id"), "entitlements", ["sitter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_entitlements_sitter_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_table("sitters")
    op.drop_index(op.f("ix_sign_in_codes_auth_sub"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_failed_sign_ins_auth_sub"), table_name="failed_sign_ins")
    op.drop_table("failed_sign_ins")
