- headword: sanction
  domain: criminal
  minLevel: 2
  plain: Conséquence désagréable prévue pour celui qui ne respecte pas une règle, comme une punition.
  licence: Conséquence que le droit attache à la violation d'une règle. Elle peut être pénale, civile, administrative ou disciplinaire, et punir, réparer ou priver un acte d'effet.
  related: [peine, nullité]
- headword: réclusion criminelle
  domain: criminal
  minLevel: 4
  plain: Très longue peine de prison, d'au moins dix ans, réservée aux actes les plus graves.
  licence: Peine privative de liberté des crimes de droit commun, encourue pour quinze, vingt, trente ans ou à perpétuité. Sa durée prononcée est de dix ans au moins.
  articles: [pen 131-1]
  contrasts: [emprisonnement]
  related: [crime, perpétuité]
- headword: peine de mort
  domain: criminal
  minLevel: 2
  plain: Punition qui consistait à tuer le condamné, supprimée en France en 1981.
  licence: Châtiment consistant à ôter la vie au condamné, aboli par la loi du 9 octobre 1981 portée par Robert Badinter. Son interdiction est constitutionnelle depuis 2007.
  articles: [const 66-1]
  synonyms: [peine capitale]
  related: [peine, droit à la vie]
- headword: perpétuité
  domain: criminal
  minLevel: 3
  plain: Condamnation à la prison sans date de fin, la plus lourde qui existe en France.
  licence: Caractère d'une peine criminelle prononcée pour toute la vie du condamné. Un aménagement reste envisageable après un temps d'épreuve et l'expiration de la période de sûreté.
  articles: [pen 131-1]
  related: [réclusion criminelle, période de sûreté]
- headword: casier judiciaire
  domain: criminal
  minLevel: 3
  plain: Fichier officiel qui garde la trace des condamnations prononcées contre chaque personne.
  licence: Fichier national des condamnations pénales et de certaines autres décisions. Il est communiqué par trois bulletins de contenu décroissant, destinés aux magistrats, à certaines administrations et à l'intéressé.
  articles: [cpp 768]
  related: [réhabilitation, récidive]
- headword: amnistie
  domain: criminal
  minLevel: 4
  plain: Pardon voté par le Parlement, qui efface certaines condamnations et arrête les poursuites.
  licence: Mesure législative ôtant rétroactivement leur caractère délictueux à certains faits. Elle éteint l'action publique et efface les condamnations, sans nuire aux droits des victimes.
  articles: [pen 133-9, const 34]
  contrasts: [grâce]
  related: [réhabilitation]
- headword: grâce
  domain: criminal
  minLevel: 4
  plain: Décision du président de la République qui dispense un condamné de subir sa peine.
  licence: Mesure individuelle de clémence du chef de l'État, dispensant d'exécuter tout ou partie d'une peine. La condamnation subsiste et reste inscrite au casier judiciaire.
  articles: [pen 133-7, const 17]
  contrasts: [amnistie]
  related: [président de la République, droit de grâce]
- headword: réhabilitation
  domain: criminal
  minLevel: 5
  plain: Effacement d'une condamnation pour celui qui a fini sa peine et s'est bien conduit pendant des années.
  licence: Effacement d'une condamnation et de ses incapacités après exécution de la peine et un délai d'épreuve. Il est acquis de plein droit ou accordé en justice.
  articles: [pen 133-12, pen 133-16]
  related: [casier judiciaire, amnistie]
- headword: prescription de la peine
  domain: criminal
  minLevel: 5
  plain: Règle qui empêche de faire subir une condamnation restée trop longtemps sans être appliquée.
  licence: Extinction, par le temps, du droit de faire exécuter une condamnation définitive. Le délai ordinaire est de vingt ans pour un crime, six pour un délit, trois pour une contravention.
  articles: [pen 133-2, pen 133-3, pen 133-4]
  contrasts: [prescription de l'action publique]
  related: [peine]
- headword: non-cumul des peines
  domain: criminal
  minLevel: 5
  plain: Règle qui évite d'additionner sans limite les années de prison de celui qui est jugé pour plusieurs faits.
  licence: Règle plafonnant les sanctions de même nature, pour des infractions en concours, au maximum légal le plus élevé. Les amendes contraventionnelles y échappent et s'additionnent.
  articles: [pen 132-3, pen 132-7]
  related: [concours réel d'infractions, confusion des peines]
- headword: confusion des peines
  domain: criminal
  minLevel: 6
  plain: Décision de faire subir en même temps deux condamnations, au lieu de l'une après l'autre.
  licence: Mesure par laquelle le juge décide que des sanctions de même nature, prononcées séparément pour des infractions en concours, s'exécuteront simultanément, en tout ou partie.
  articles: [pen 132-4]
  related: [non-cumul des peines, concours réel d'infractions]
- headword: personnalité des peines
  domain: criminal
  minLevel: 5
  plain: Règle selon laquelle la punition ne doit frapper que le coupable, jamais sa famille.
  licence: Principe selon lequel la sanction pénale ne peut atteindre que celui qui a été déclaré coupable. Il prolonge la règle de la responsabilité du seul fait personnel.
  articles: [pen 121-1]
  contrasts: [individualisation des peines]
  related: [nemo punitur pro alieno delicto]
- headword: nécessité des peines
  domain: criminal
  minLevel: 5
  plain: Règle qui interdit à la loi de prévoir des punitions inutiles ou exagérées.
  licence: Principe constitutionnel interdisant au législateur d'édicter des sanctions qui ne seraient pas indispensables. Le Conseil constitutionnel ne censure à ce titre que la disproportion manifeste.
  articles: [ddhc 8]
  related: [légalité des délits et des peines]
- headword: peine principale
  domain: criminal
  minLevel: 5
  plain: Punition de base prévue pour un acte interdit, en général la prison ou l'amende.
  licence: Sanction de référence que le texte attache à une infraction et qui détermine son classement en crime, délit ou contravention.
  contrasts: [peine complémentaire, peine alternative]
  related: [peine, peine encourue]
- headword: peine complémentaire
  domain: criminal
  minLevel: 5
  plain: Punition qui peut s'ajouter à la prison ou à l'amende, comme le retrait du permis.
  licence: Sanction qu'un texte permet ou impose d'ajouter à celle de référence, telle une interdiction ou une confiscation. Pour un délit, elle peut aussi être prononcée seule.
  articles: [pen 131-10, pen 131-11]
  contrasts: [peine principale]
  related: [confiscation, peine]
- headword: peine alternative
  domain: criminal
  minLevel: 4
  plain: Punition que le juge choisit à la place de la prison, comme un travail gratuit ou un stage.
  licence: Sanction que le juge peut substituer à l'emprisonnement ou à l'amende, sans que le texte d'incrimination ait à la prévoir spécialement.
  articles: [pen 131-6]
  synonyms: [peine de substitution]
  contrasts: [peine principale]
  related: [travail d'intérêt général, peine de stage]
- headword: peine encourue
  domain: criminal
  minLevel: 4
  plain: Punition la plus lourde que l'on risque pour un acte, le juge pouvant décider moins.
  licence: Maximum légal de la sanction attachée à une infraction, compte tenu des causes d'aggravation. Elle se distingue de la sanction prononcée et de celle effectivement exécutée.
  contrasts: [peine plancher]
  related: [peine principale, peine]
- headword: peine plancher
  domain: criminal
  minLevel: 5
  plain: Punition minimale fixée par la loi, en dessous de laquelle le juge ne doit normalement pas descendre.
  licence: Seuil minimal de sanction imposé au juge, sauf motivation spéciale. Le dispositif créé en 2007 pour les récidivistes a été abrogé en 2014.
  contrasts: [peine encourue]
  related: [récidive, individualisation des peines]
- headword: circonstances atténuantes
  domain: criminal
  minLevel: 4
  plain: Éléments de la vie du coupable ou de son acte qui poussent le juge à être moins sévère.
  licence: Faits librement appréciés qui autorisaient le juge à descendre sous le minimum légal de la peine. La notion a disparu en 1994 avec la suppression des minimums.
  contrasts: [circonstance aggravante]
  related: [individualisation des peines]
- headword: exemption de peine
  domain: criminal
  minLevel: 6
  plain: Absence de punition garantie par la loi à celui qui a prévenu les autorités et empêché le crime.
  licence: Cause légale écartant toute sanction malgré la culpabilité, notamment pour celui qui, en avertissant les autorités, a évité la réalisation de l'infraction tentée.
  articles: [pen 132-78]
  contrasts: [dispense de peine]
  related: [repenti]
- headword: repenti
  domain: criminal
  minLevel: 5
  plain: Malfaiteur qui aide la justice en échange d'une peine plus légère et parfois d'une protection.
  licence: Participant à une infraction qui renseigne les autorités et obtient en retour, dans les cas légaux, une exemption ou une réduction de la peine encourue.
  articles: [pen 132-78]
  synonyms: [collaborateur de justice]
  related: [exemption de peine, criminalité organisée]
- headword: dispense de peine
  domain: criminal
  minLevel: 5
  plain: Décision du juge de déclarer quelqu'un coupable sans le punir, parce que tout est déjà réparé.
  licence: Faculté pour le juge de ne pas sanctionner un coupable reclassé, lorsque le dommage est réparé et que le trouble a cessé. Elle est exclue pour les crimes.
  articles: [pen 132-59]
  contrasts: [exemption de peine, ajournement de peine]
  related: [individualisation des peines]
- headword: ajournement de peine
  domain: criminal
  minLevel: 6
  plain: Décision de déclarer quelqu'un coupable tout de suite, mais de choisir sa punition plus tard.
  licence: Renvoi du prononcé de la sanction à une audience ultérieure, après déclaration de culpabilité. Il laisse notamment au prévenu le temps de se reclasser et de réparer.
  articles: [pen 132-60]
  contrasts: [sursis]
  related: [dispense de peine]
- headword: sursis simple
  domain: criminal
  minLevel: 4
  plain: Peine que l'on n'aura pas à subir, à la seule condition de ne pas recommencer pendant quelques années.
  licence: Dispense d'exécuter une peine sous la seule condition de ne pas être recondamné pour des faits commis dans un délai, de cinq ans en matière de crime ou de délit.
  articles: [pen 132-29, pen 132-35]
  contrasts: [sursis probatoire]
  related: [sursis, révocation du sursis]
- headword: sursis probatoire
  domain: criminal
  minLevel: 5
  plain: Prison évitée à condition de respecter des obligations contrôlées, comme se soigner, travailler ou indemniser la victime.
  licence: Suspension d'un emprisonnement assortie de mesures de contrôle et d'obligations, sous le suivi du juge de l'application des peines. Elle a remplacé en 2020 la mise à l'épreuve.
  articles: [pen 132-40, pen 132-41]
  contrasts: [sursis simple]
  related: [sursis, service pénitentiaire d'insertion et de probation]
- headword: révocation du sursis
  domain: criminal
  minLevel: 5
  plain: Décision de faire finalement subir une peine suspendue, parce que le condamné a recommencé ou désobéi.
  licence: Décision rendant exécutoire, en tout ou partie, une peine jusque-là suspendue, après une nouvelle infraction ou un manquement aux obligations imposées au condamné.
  articles: [pen 132-36, pen 132-47]
  related: [sursis simple, sursis probatoire]
- headword: peine de stage
  domain: criminal
  minLevel: 5
  plain: Punition qui oblige à suivre une courte formation, par exemple sur la citoyenneté ou la sécurité routière.
  licence: Sanction pédagogique imposant une session de sensibilisation d'un mois au plus, en principe aux frais du condamné. Elle remplace l'emprisonnement ou s'y ajoute.
  articles: [pen 131-5-1]
  related: [peine alternative]
- headword: jours-amende
  domain: criminal
  minLevel: 5
  plain: Punition qui fixe une somme quotidienne à payer, remplacée par de la prison si l'on ne paie pas.
  licence: Peine correctionnelle pécuniaire égale à une contribution quotidienne multipliée par une durée. Le défaut de paiement entraîne une incarcération proportionnelle à la part impayée.
  articles: [pen 131-5, pen 131-25]
  variants: [jour-amende]
  related: [amende, peine alternative]
- headword: amende forfaitaire
  domain: criminal
  minLevel: 4
  plain: Somme fixe à payer sans passer devant un juge, par exemple après un petit excès de vitesse.
  licence: Sanction pécuniaire d'un montant prédéterminé dont le paiement éteint l'action publique sans jugement. Conçue pour les contraventions, elle a été étendue à certains délits depuis 2016.
  articles: [cpp 529, cpp 495-17]
  related: [amende, contravention]
- headword: confiscation
  domain: criminal
  minLevel: 3
  plain: Punition par laquelle l'État prend définitivement un bien, par exemple la voiture ayant servi au délit.
  licence: Peine transférant à l'État, sans indemnité, la propriété d'un bien, notamment l'instrument ou le produit de l'infraction. Les droits du propriétaire de bonne foi sont réservés.
  articles: [pen 131-21]
  contrasts: [expropriation]
  related: [peine complémentaire]
- headword: interdiction de séjour
  domain: criminal
  minLevel: 5
  plain: Punition qui défend à un condamné de se rendre dans certaines villes ou certains départements.
  licence: Peine défendant de paraître dans des lieux désignés, avec mesures de surveillance et d'assistance. Elle dure en principe dix ans au plus pour un crime, cinq pour un délit.
  articles: [pen 131-31]
  contrasts: [interdiction du territoire français]
  related: [peine complémentaire]
- headword: interdiction du territoire français
  acronym: ITF
  domain: criminal
  minLevel: 5
  plain: Punition décidée par un juge, qui oblige un étranger condamné à quitter le pays sans pouvoir y revenir.
  licence: Peine, temporaire ou définitive, défendant à un étranger coupable d'un crime ou d'un délit de demeurer dans le pays. Elle emporte de plein droit reconduite à la frontière.
  articles: [pen 131-30]
  contrasts: [obligation de quitter le territoire français, interdiction de séjour]
  related: [peine complémentaire]
- headword: interdiction des droits civiques, civils et de famille
  domain: criminal
  minLevel: 5
  plain: Punition qui retire pour un temps la possibilité de voter, d'être élu ou d'être tuteur.
  licence: Peine complémentaire privant notamment du vote, de l'éligibilité et de l'aptitude à être tuteur. Elle est en principe limitée à dix ans pour un crime, cinq pour un délit.
  articles: [pen 131-26]
  related: [peine complémentaire, inéligibilité]
- headword: sanction-réparation
  domain: criminal
  minLevel: 6
  plain: Punition qui consiste à dédommager la victime ou à remettre en état ce que l'on a abîmé.
  licence: Peine dont l'objet même est le dédommagement de la victime, sous le contrôle du parquet. Elle peut s'exécuter en nature si le condamné et la victime l'acceptent.
  articles: [pen 131-8-1]
  related: [peine alternative, dommages et intérêts]
- headword: suivi socio-judiciaire
  domain: criminal
  minLevel: 6
  plain: Longue surveillance après la prison, décidée dès le procès, surtout pour les auteurs de violences graves ou sexuelles.
  licence: Peine prononcée par la juridiction de jugement, soumettant le condamné, après sa libération, à une surveillance et à une assistance contre la récidive. Créée en 1998, elle comporte normalement des soins.
  articles: [pen 131-36-1]
  contrasts: [surveillance judiciaire]
  related: [injonction de soins]
- headword: injonction de soins
  domain: criminal
  minLevel: 6
  plain: Ordre donné à un condamné de suivre un traitement médical, sous peine d'aller en prison.
  licence: Mesure imposant à un condamné, après expertise, un traitement suivi par un médecin coordonnateur. Rien n'est entrepris sans son accord, mais son refus l'expose à l'incarcération.
  articles: [pen 131-36-4]
  related: [suivi socio-judiciaire]
- headword: période de sûreté
  domain: criminal
  minLevel: 5
  plain: Temps pendant lequel un condamné à une longue peine ne peut obtenir aucune sortie de prison.
  licence: Fraction d'une peine privative de liberté durant laquelle permissions et aménagements sont exclus. Lorsqu'elle joue de plein droit, elle couvre la moitié de la peine, ou dix-huit ans pour la perpétuité.
  articles: [pen 132-23]
  contrasts: [rétention de sûreté]
  related: [perpétuité, aménagement de peine]
- headword: mesure de sûreté
  domain: criminal
  minLevel: 5
  plain: Contrainte imposée à une personne dangereuse pour éviter un futur crime, et non pour la punir.
  licence: Restriction de droits ou de liberté à but préventif, fondée sur la dangerosité et non sur la faute. Elle échappe en partie au régime des peines.
  contrasts: [peine]
  related: [dangerosité, rétention de sûreté, surveillance judiciaire]
- headword: rétention de sûreté
  domain: criminal
  minLevel: 5
  plain: Enfermement d'un grand criminel jugé encore très dangereux, alors qu'il a fini sa peine.
  licence: Placement en centre fermé, après sa peine, de l'auteur de certains crimes dont un trouble grave de la personnalité rend la récidive très probable. Créé en 2008, il n'est pas rétroactif.
  articles: [cpp 706-53-13]
  contrasts: [période de sûreté]
  related: [mesure de sûreté]
- headword: surveillance judiciaire
  domain: criminal
  minLevel: 6
  plain: Contrôle d'un condamné dangereux à sa sortie de prison, pendant le temps de peine qu'on lui avait retiré.
  licence: Mesure de sûreté soumettant un condamné libéré à des obligations, pour une durée limitée à celle de ses réductions de peine. Elle suppose un risque avéré de récidive.
  articles: [cpp 723-29]
  contrasts: [suivi socio-judiciaire]
  related: [mesure de sûreté]
- headword: bracelet anti-rapprochement
  domain: criminal
  minLevel: 4
  plain: Appareil porté par un conjoint violent, qui donne l'alerte s'il vient trop près de sa victime.
  licence: Dispositif de géolocalisation contrôlant le respect d'une distance minimale envers une victime de violences conjugales. Le juge pénal peut l'ordonner, comme le juge aux affaires familiales avec l'accord des parties.
  articles: [pen 132-45-1, civ 515-11-1]
  related: [violence conjugale, ordonnance de protection]
- headword: aménagement de peine
  domain: criminal
  minLevel: 4
  plain: Façon de purger une condamnation en partie ou totalement hors de la prison, pour préparer son retour.
  licence: Modalité d'exécution d'une privation de liberté adaptée à la situation du condamné en vue de sa réinsertion. Elle est décidée dès le jugement ou en cours d'exécution.
  articles: [pen 132-25, cpp 707]
  related: [semi-liberté, libération conditionnelle, placement à l'extérieur]
- headword: semi-liberté
  domain: criminal
  minLevel: 4
  plain: Régime où un condamné sort la journée pour travailler ou étudier, et rentre dormir en prison.
  licence: Aménagement permettant au condamné de quitter la prison aux heures d'un emploi, d'une formation ou de soins, avec obligation de la réintégrer ensuite.
  articles: [pen 132-26]
  contrasts: [libération conditionnelle]
  related: [aménagement de peine, placement à l'extérieur]
- headword: placement à l'extérieur
  domain: criminal
  minLevel: 6
  plain: Régime où un condamné travaille hors de la prison, souvent logé et encadré par une association.
  licence: Aménagement sous écrou astreignant le condamné à des activités hors les murs, sous le contrôle de l'administration et souvent avec hébergement par une structure d'accueil.
  articles: [pen 132-26]
  related: [aménagement de peine, semi-liberté]
- headword: détention à domicile sous surveillance électronique
  acronym: DDSE
  domain: criminal
  minLevel: 5
  plain: Peine purgée chez soi, avec un bracelet à la cheville et des heures de sortie imposées.
  licence: Obligation de demeurer en un lieu fixé hors des périodes autorisées, contrôlée par un bracelet. Elle constitue soit une peine autonome de six mois au plus, soit un aménagement.
  articles: [pen 131-4-1]
  related: [aménagement de peine, bracelet électronique]
- headword: permission de sortir
  domain: criminal
  minLevel: 4
  plain: Autorisation donnée à un prisonnier de s'absenter quelques heures ou quelques jours, par exemple pour voir sa famille.
  licence: Autorisation ponctuelle d'absence accordée à un condamné détenu, dont la durée s'impute sur la peine. Elle sert sa réinsertion, ses liens familiaux ou une obligation exigeant sa présence.
  articles: [cpp 723-3]
  related: [aménagement de peine, évasion]
- headword: libération sous contrainte
  domain: criminal
  minLevel: 6
  plain: Sortie encadrée, examinée automatiquement vers la fin d'une courte peine pour éviter un retour sans accompagnement.
  licence: Exécution sous un régime aménagé de la fin d'une peine de cinq ans au plus, examinée d'office aux deux tiers de sa durée. Aucun projet d'insertion n'est exigé.
  articles: [cpp 720]
  related: [libération conditionnelle, aménagement de peine]
- headword: réduction de peine
  domain: criminal
  minLevel: 4
  plain: Temps de prison retiré à un condamné qui se conduit bien et fait des efforts.
  licence: Abrègement de l'incarcération accordé par le juge pour bonne conduite et efforts sérieux de réinsertion. Depuis 2023, il n'est plus automatique et atteint au plus six mois par an en régime ordinaire.
  articles: [cpp 721]
  related: [aménagement de peine]
- headword: suspension de peine
  domain: criminal
  minLevel: 6
  plain: Pause dans l'exécution d'une condamnation, accordée par exemple à un prisonnier très malade.
  licence: Interruption provisoire de l'exécution d'une condamnation pour un motif médical, familial, professionnel ou social. Elle est sans limite de durée si la santé est durablement incompatible avec la détention.
  articles: [cpp 720-1, cpp 720-1-1]
  related: [aménagement de peine]
- headword: conversion de peine
  domain: criminal
  minLevel: 6
  plain: Remplacement, après le procès, d'une courte condamnation à la prison par une autre punition.
  licence: Transformation, après condamnation définitive, d'un court emprisonnement ferme en une sanction d'une autre nature, tel un travail d'intérêt général ou des jours-amende.
  articles: [cpp 747-1]
  related: [aménagement de peine, peine alternative]
- headword: relèvement
  domain: criminal
  minLevel: 6
  plain: Décision d'un juge qui libère un condamné d'une interdiction, par exemple celle d'exercer un métier.
  licence: Décision déchargeant un condamné, en tout ou partie, d'une interdiction, d'une déchéance ou d'une incapacité. La condamnation elle-même n'est pas effacée.
  articles: [pen 132-21, cpp 702-1]
  related: [réhabilitation, peine complémentaire]
- headword: contrainte judiciaire
  domain: criminal
  minLevel: 6
  plain: Court séjour en prison imposé à celui qui refuse de payer une grosse amende.
  licence: Incarcération ordonnée par le juge de l'application des peines en cas de non-paiement volontaire de certaines amendes. Elle ne libère pas le condamné de sa dette.
  articles: [cpp 749]
  related: [contrainte par corps, amende]
- headword: contrainte par corps
  domain: criminal
  minLevel: 6
  plain: Ancienne pratique qui consistait à mettre en prison une personne pour la forcer à payer ses dettes.
  licence: Ancien emprisonnement pour dettes, aboli en matière civile et commerciale en 1867. Maintenu au profit du Trésor, il a été remplacé par la loi du 9 mars 2004.
  related: [contrainte judiciaire]
- headword: relégation
  domain: criminal
  minLevel: 7
  plain: Ancienne punition qui envoyait pour toujours dans une colonie les personnes condamnées de nombreuses fois.
  licence: Ancienne peine d'élimination des multirécidivistes, internés à vie en Guyane ou en Nouvelle-Calédonie. Créée en 1885, ensuite exécutée en métropole, elle a disparu en 1970.
  related: [récidive]
- headword: réinsertion
  domain: criminal
  minLevel: 3
  plain: Retour d'un condamné à une vie normale, avec un logement, un travail et sans nouveau délit.
  licence: Retour du condamné à une vie sociale responsable et respectueuse des règles. La loi en fait une finalité de l'exécution des peines, avec la prévention de la récidive.
  articles: [pen 130-1, cpp 707]
  related: [aménagement de peine]
- headword: détenu
  domain: criminal
  minLevel: 3
  plain: Personne enfermée en prison, qu'elle soit déjà condamnée ou qu'elle attende son procès.
  licence: Personne incarcérée dans un établissement pénitentiaire en vertu d'un titre judiciaire, comme prévenue ou comme condamnée. Elle conserve ses droits, sous les restrictions inhérentes à l'enfermement.
  related: [établissement pénitentiaire, détention provisoire]
- headword: établissement pénitentiaire
  domain: criminal
  minLevel: 4
  plain: Nom officiel de toute prison, quel que soit le type de personnes qui y sont enfermées.
  licence: Lieu relevant du ministère de la Justice où s'exécutent la détention provisoire et les peines privatives de liberté. La catégorie réunit maisons d'arrêt et établissements pour peines.
  related: [maison d'arrêt, maison centrale, centre de détention]
- headword: maison d'arrêt
  domain: criminal
  minLevel: 4
  plain: Prison destinée aux personnes qui attendent leur procès et à celles condamnées à de courtes peines.
  licence: Établissement pénitentiaire recevant les personnes en détention provisoire et, par exception, les condamnés à de courtes peines. La surpopulation carcérale s'y concentre.
  contrasts: [maison centrale, centre de détention]
  related: [établissement pénitentiaire]
- headword: maison centrale
  domain: criminal
  minLevel: 5
  plain: Prison très surveillée, réservée aux condamnés à de longues peines ou jugés les plus dangereux.
  licence: Établissement pour peines dont le régime est axé sur une sécurité renforcée. Il reçoit surtout des condamnés à de longues durées d'enfermement.
  contrasts: [maison d'arrêt, centre de détention]
  related: [établissement pénitentiaire]
- headword: centre de détention
  domain: criminal
  minLevel: 5
  plain: Prison pour personnes déjà condamnées, organisée surtout pour préparer leur retour dans la société.
  licence: Établissement pour peines dont le régime est principalement tourné vers la réinsertion et la préparation de la sortie. Il ne reçoit en principe que des condamnés.
  contrasts: [maison d'arrêt, maison centrale]
  related: [établissement pénitentiaire]
- headword: centre éducatif fermé
  acronym: CEF
  domain: criminal
  minLevel: 4
  plain: Lieu très encadré où un juge place un adolescent délinquant, comme dernière chance avant la prison.
  licence: Structure non pénitentiaire où un mineur d'au moins treize ans est placé sous suivi renforcé, notamment sous contrôle judiciaire. La violation de ses obligations peut entraîner son incarcération.
  related: [mineur, contrôle judiciaire]
- headword: cellule disciplinaire
  domain: criminal
  minLevel: 5
  plain: Pièce où un prisonnier est enfermé seul pendant quelques jours pour avoir enfreint le règlement.
  licence: Local où un détenu est placé seul en sanction d'une faute commise en prison. La mesure, limitée à trente jours pour un majeur, relève du contrôle du juge administratif.
  related: [détenu, établissement pénitentiaire]
- headword: levée d'écrou
  domain: criminal
  minLevel: 5
  plain: Formalité par laquelle la prison note officiellement qu'une personne n'est plus sous sa garde.
  licence: Formalité du greffe pénitentiaire constatant la fin de la prise en charge d'une personne par l'établissement, notamment lors de sa libération.
  related: [détenu]
- headword: transfèrement
  domain: criminal
  minLevel: 6
  plain: Déplacement d'un prisonnier, sous escorte, d'une prison vers une autre, parfois dans son pays d'origine.
  licence: Conduite d'un détenu d'un établissement pénitentiaire à un autre. Sur le plan international, le mot désigne son renvoi dans son pays pour y exécuter sa peine.
  related: [détenu, extradition]
- headword: service pénitentiaire d'insertion et de probation
  acronym: SPIP
  domain: criminal
  minLevel: 5
  plain: Équipe publique qui suit les condamnés, en prison ou dehors, pour les aider à ne pas recommencer.
  licence: Structure départementale du ministère de la Justice qui évalue, contrôle et accompagne les majeurs placés sous main de justice, en milieu ouvert comme en détention.
  related: [sursis probatoire, réinsertion]
- headword: mesure éducative judiciaire
  domain: criminal
  minLevel: 5
  plain: Accompagnement d'un jeune qui a enfreint la loi, décidé par un juge pour l'aider plutôt que le punir.
  licence: Accompagnement individualisé d'un mineur délinquant, pouvant comprendre des modules d'insertion, de réparation, de santé et de placement. Il est issu du code entré en vigueur en 2021.
  contrasts: [assistance éducative]
  related: [avertissement judiciaire, juge des enfants]
- headword: avertissement judiciaire
  domain: criminal
  minLevel: 5
  plain: Rappel solennel qu'un juge adresse à un jeune reconnu coupable, pour qu'il ne recommence pas.
  licence: Mesure éducative la plus légère, consistant en une réprimande adressée par la juridiction à un mineur déclaré coupable. Elle a notamment remplacé l'admonestation en 2021.
  related: [mesure éducative judiciaire]
- headword: mise à l'épreuve éducative
  domain: criminal
  minLevel: 6
  plain: Quelques mois pendant lesquels un jeune déclaré coupable est suivi, avant que le juge choisisse sa sanction.
  licence: Procédure de principe pour juger un mineur, qui sépare par un suivi de six à neuf mois l'audience sur la culpabilité de celle sur la sanction.
  related: [mesure éducative judiciaire, ajournement de peine]
