CREATE TABLE "releases" (
	"dict_id" text NOT NULL,
	"version" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "releases_dict_id_version_pk" PRIMARY KEY("dict_id","version"),
	CONSTRAINT "releases_version_positive" CHECK ("releases"."version" > 0),
	CONSTRAINT "releases_size_bytes_positive" CHECK ("releases"."size_bytes" > 0),
	CONSTRAINT "releases_sha256_hex" CHECK ("releases"."sha256" ~ '^[0-9a-f]{64}$')
);
