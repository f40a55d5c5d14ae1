- headword: adjoint au maire
  domain: administrative
  minLevel: 3
  plain: Élu qui seconde le chef de la commune dans un domaine, comme les écoles ou les sports, et peut le remplacer.
  licence: Conseiller municipal élu par ses pairs pour assister et suppléer l'exécutif communal, dont il peut recevoir des délégations. Il est de droit officier d'état civil et de police judiciaire.
  related: [maire, conseil municipal]
- headword: région
  domain: administrative
  minLevel: 2
  plain: Grande partie de la France, comme la Bretagne, dont les élus s'occupent des lycées et des trains du quotidien.
  licence: Collectivité territoriale de l'échelon le plus vaste, compétente notamment pour le développement économique, l'aménagement du territoire, les lycées et les transports interurbains. Son conseil est élu au suffrage direct depuis 1986.
  articles: [const 72]
  contrasts: [département]
  related: [collectivité territoriale, conseil régional]
- headword: département
  domain: administrative
  minLevel: 2
  plain: Partie de la France portant un numéro, comme la Gironde, dont les élus s'occupent des collèges et de l'aide sociale.
  licence: Collectivité territoriale d'échelon intermédiaire, chargée notamment de l'action sociale, des collèges et d'un réseau routier. Issu du découpage de 1790, il est aussi une circonscription de l'État.
  articles: [const 72]
  contrasts: [région]
  related: [collectivité territoriale, conseil départemental, département d'outre-mer]
- headword: délibération
  domain: administrative
  minLevel: 4
  plain: Décision prise par une assemblée, comme un conseil municipal, après une discussion et un vote.
  licence: Acte adopté par un organe collégial à l'issue d'un débat et d'un vote. Celles des collectivités territoriales sont exécutoires après publicité et, le plus souvent, transmission au préfet.
  contrasts: [arrêté]
  related: [conseil municipal, quorum]
- headword: collectivité à statut particulier
  domain: administrative
  minLevel: 6
  plain: Territoire auquel la loi donne une organisation sur mesure, comme la Corse, Paris ou la métropole de Lyon.
  licence: Personne publique territoriale créée par la loi hors des catégories de droit commun, le cas échéant à la place d'une commune, d'un département ou d'une région.
  articles: [const 72]
  related: [collectivité territoriale]
- headword: collectivité chef de file
  domain: administrative
  minLevel: 6
  plain: Région, département ou commune chargé de coordonner les autres dans un domaine partagé, sans pouvoir leur donner d'ordres.
  licence: Échelon local habilité par la loi à organiser l'action commune lorsqu'une compétence exige le concours de plusieurs niveaux. Ce rôle de coordination ne lui confère aucune tutelle.
  articles: [const 72, cgct L1111-9]
  related: [collectivité territoriale, décentralisation]
- headword: conseil municipal
  domain: administrative
  minLevel: 2
  plain: Groupe de personnes élues par les habitants d'une ville ou d'un village pour en décider les projets et choisir le maire.
  licence: Assemblée délibérante de la commune, élue pour six ans au suffrage universel direct. Elle élit le maire et ses adjoints, vote le budget et règle les affaires locales.
  articles: [cgct L2121-29]
  contrasts: [conseil départemental]
  related: [commune, maire]
- headword: conseil départemental
  domain: administrative
  minLevel: 3
  plain: Assemblée d'élus des cantons qui décide pour les collèges, l'aide sociale et une grande partie des routes.
  licence: Assemblée délibérante élue pour six ans, à raison d'un binôme composé d'une femme et d'un homme par canton. Elle s'appelait conseil général jusqu'en 2015.
  variants: [conseil général]
  contrasts: [conseil régional]
  related: [département, canton]
- headword: conseil régional
  domain: administrative
  minLevel: 3
  plain: Assemblée d'élus qui décide pour les lycées, les trains TER et l'aide aux entreprises sur un vaste territoire.
  licence: Assemblée délibérante de l'échelon territorial le plus vaste, élue pour six ans au scrutin de liste à deux tours avec prime majoritaire. Son président en est l'exécutif.
  contrasts: [conseil départemental]
  related: [région]
- headword: métropole
  domain: administrative
  minLevel: 4
  plain: Groupement formé par une très grande ville et ses voisines, doté de pouvoirs étendus pour les transports, le logement et l'économie.
  licence: Forme la plus intégrée d'intercommunalité à fiscalité propre, réservée aux grands ensembles urbains, qui peut exercer des compétences départementales ou régionales. Celle de Lyon est, par exception, une collectivité à statut particulier.
  otherSenses: [{ domain: constitutional, text: "Partie européenne du territoire français, Corse comprise, par opposition à l'outre-mer." }]
  articles: [cgct L5217-1]
  contrasts: [communauté de communes]
  related: [établissement public de coopération intercommunale, communauté urbaine]
- headword: communauté de communes
  domain: administrative
  minLevel: 4
  plain: Groupement de villages et de petites villes qui gèrent ensemble certains services, comme le ramassage des déchets.
  licence: Forme la moins intégrée d'intercommunalité à fiscalité propre, conçue en 1992 surtout pour le milieu rural. Son territoire est d'un seul tenant et sans enclave.
  articles: [cgct L5214-1]
  contrasts: [métropole]
  related: [établissement public de coopération intercommunale, intercommunalité]
- headword: communauté d'agglomération
  domain: administrative
  minLevel: 5
  plain: Groupement formé par une ville moyenne et ses voisines pour gérer ensemble transports, logement et développement économique.
  licence: Intercommunalité à fiscalité propre regroupant en principe plus de 50 000 habitants autour d'une ville-centre de plus de 15 000 habitants. La catégorie date de 1999.
  articles: [cgct L5216-1]
  related: [établissement public de coopération intercommunale, communauté urbaine]
- headword: communauté urbaine
  domain: administrative
  minLevel: 5
  plain: Groupement très uni d'une grande ville et de ses voisines, situé juste en dessous de la métropole par ses pouvoirs.
  licence: Intercommunalité à fiscalité propre fortement intégrée, dont la création suppose en principe plus de 250 000 habitants. Apparue en 1966, la catégorie a perdu ses principaux membres au profit des métropoles.
  articles: [cgct L5215-1]
  related: [établissement public de coopération intercommunale, métropole]
- headword: commune nouvelle
  domain: administrative
  minLevel: 5
  plain: Ville ou village né de la réunion de plusieurs localités voisines, qui n'ont plus qu'un seul conseil municipal.
  licence: Collectivité territoriale issue de la fusion de municipalités contiguës selon le régime créé en 2010. Les anciennes entités peuvent subsister comme communes déléguées, sans personnalité juridique.
  contrasts: [communauté de communes]
  related: [commune]
- headword: arrondissement
  domain: administrative
  minLevel: 3
  plain: Partie d'un département confiée à un sous-préfet ; à Paris, Lyon et Marseille, le mot désigne aussi une partie de la ville.
  licence: Circonscription administrative de l'État, dépourvue de personnalité juridique, qui subdivise le département et relève d'un sous-préfet. Les trois plus grandes villes connaissent des subdivisions municipales du même nom.
  contrasts: [canton]
  related: [sous-préfet, déconcentration]
- headword: canton
  domain: administrative
  minLevel: 3
  plain: Morceau d'un département dont les habitants élisent une femme et un homme pour les représenter au conseil départemental.
  licence: Circonscription servant à l'élection d'un binôme de conseillers départementaux. Il n'a ni personnalité juridique, ni budget, ni administration propre.
  contrasts: [arrondissement]
  related: [circonscription électorale, conseil départemental]
- headword: sous-préfet
  domain: administrative
  minLevel: 4
  plain: Haut fonctionnaire qui représente l'État dans une partie du département et y conseille les maires.
  licence: Délégué du représentant de l'État dans l'arrondissement. Nommé par décret, il y coordonne les services, veille à la sécurité et participe au contrôle de légalité.
  related: [préfet, arrondissement]
- headword: préfet de police
  domain: administrative
  minLevel: 5
  plain: Haut fonctionnaire chargé spécialement de la sécurité et du maintien de l'ordre à Paris et dans sa proche banlieue.
  licence: Autorité de l'État instituée en 1800 pour assurer l'ordre public dans la capitale. Il y exerce une partie des pouvoirs qui appartiennent ailleurs au maire.
  related: [préfet, police administrative]
- headword: rectorat
  domain: administrative
  minLevel: 3
  plain: Service de l'État qui dirige l'enseignement dans une académie, gère les professeurs et organise les examens.
  licence: Service déconcentré de l'éducation nationale à l'échelon de l'académie. Son chef, nommé en Conseil des ministres, échappe à l'autorité du préfet pour le contenu et l'organisation de l'action éducative.
  related: [déconcentration]
- headword: administration
  domain: administrative
  minLevel: 2
  plain: Ensemble des services et des agents qui travaillent pour l'État ou les collectivités et font appliquer les lois au quotidien.
  licence: Ensemble des organes qui, sous l'autorité de l'exécutif ou des élus locaux, assurent les services publics et l'ordre public. Le mot désigne aussi cette activité.
  articles: [const 20]
  related: [administration centrale, service public, fonction publique]
- headword: administration centrale
  domain: administrative
  minLevel: 5
  plain: Bureaux des ministères, le plus souvent à Paris, qui préparent et pilotent les politiques pour tout le pays.
  licence: Ensemble des services ministériels chargés, à l'échelon national, de concevoir, d'animer et de contrôler les politiques publiques. Ils ne conservent que les missions qui ne peuvent être déconcentrées.
  related: [administration, déconcentration, ministre]
- headword: centralisation
  domain: administrative
  minLevel: 4
  plain: Organisation d'un pays où l'État décide de tout, sans laisser de vrais pouvoirs à des élus locaux.
  licence: Mode d'organisation dans lequel toutes les tâches administratives relèvent de l'État et de ses agents hiérarchisés, sans collectivités autonomes. Elle peut être tempérée par la déconcentration.
  contrasts: [décentralisation]
  related: [déconcentration, État unitaire]
- headword: pouvoir hiérarchique
  domain: administrative
  minLevel: 5
  plain: Droit pour un chef, dans l'administration, de donner des ordres à ses subordonnés et de corriger leurs décisions.
  licence: Faculté d'un supérieur d'adresser des instructions à ses subordonnés, d'annuler et de réformer leurs actes. Elle existe sans texte et s'exerce pour des motifs de légalité ou d'opportunité.
  contrasts: [tutelle administrative]
  related: [recours hiérarchique, obéissance hiérarchique]
- headword: tutelle administrative
  domain: administrative
  minLevel: 5
  plain: Surveillance que l'État exerce sur un organisme autonome, comme un hôpital, et qui lui permet d'approuver ou de bloquer certaines décisions.
  licence: Contrôle exercé sur les actes et les organes d'une personne décentralisée, dans les seuls cas prévus par un texte. Pour les collectivités territoriales, le contrôle de légalité l'a remplacée en 1982.
  contrasts: [pouvoir hiérarchique]
  related: [contrôle de légalité, établissement public]
- headword: libre administration des collectivités territoriales
  domain: administrative
  minLevel: 5
  plain: Droit pour les communes, départements et régions de gérer eux-mêmes leurs affaires, dans le respect de la loi.
  licence: Principe constitutionnel garantissant aux communes, départements et régions un conseil élu, des attributions effectives et des ressources propres. Il s'exerce dans les conditions fixées par le législateur.
  articles: [const 34, const 72]
  variants: [libre administration]
  related: [décentralisation, collectivité territoriale]
- headword: personne publique
  domain: administrative
  minLevel: 5
  plain: Organisme comme l'État, une commune ou une université, qui a ses propres droits et des pouvoirs spéciaux pour servir l'intérêt de tous.
  licence: Sujet de droit institué dans l'intérêt général et soumis à un régime exorbitant, tel que l'État, une collectivité territoriale ou un établissement qui leur est rattaché. Ses biens sont insaisissables.
  synonyms: [personne morale de droit public]
  related: [personne morale, collectivité territoriale, établissement public]
- headword: clause générale de compétence
  domain: administrative
  minLevel: 5
  plain: Possibilité pour une commune d'agir sur tout sujet utile à ses habitants, même si aucune loi ne le prévoit précisément.
  licence: Aptitude d'une collectivité à intervenir dans toute affaire d'intérêt local que la loi n'a pas réservée à une autre autorité. Départements et régions l'ont perdue avec la loi NOTRe de 2015.
  articles: [cgct L2121-29]
  contrasts: [principe de spécialité]
  related: [commune]
- headword: principe de spécialité
  domain: administrative
  minLevel: 5
  plain: Règle selon laquelle un organisme ne peut agir que dans le domaine pour lequel il a été créé.
  licence: Règle cantonnant une personne morale, notamment un établissement public, à la mission qui lui est assignée et aux activités qui en sont le complément normal.
  otherSenses: [{ domain: business, text: "Règle limitant la protection d'une marque aux produits et services identiques ou similaires à ceux de son enregistrement." }]
  contrasts: [clause générale de compétence]
  related: [établissement public]
- headword: référendum local
  domain: administrative
  minLevel: 4
  plain: Vote par lequel les électeurs d'une commune, d'un département ou d'une région décident eux-mêmes d'un projet, par oui ou non.
  licence: Scrutin décisionnel par lequel une collectivité territoriale soumet à ses électeurs un projet relevant de sa compétence. L'adoption exige la majorité des suffrages et la participation de la moitié des inscrits.
  articles: [const 72-1]
  related: [référendum, démocratie participative]
- headword: pouvoir de substitution
  domain: administrative
  minLevel: 6
  plain: Droit pour le préfet d'agir à la place d'un maire qui ne fait pas ce qu'il devrait.
  licence: Faculté reconnue par un texte à l'autorité de contrôle d'agir au nom d'une autorité décentralisée défaillante, en principe après une mise en demeure restée vaine.
  articles: [cgct L2215-1]
  related: [tutelle administrative, préfet]
- headword: groupement d'intérêt public
  domain: administrative
  minLevel: 6
  plain: Organisme créé par un accord entre des administrations, parfois avec des partenaires privés, pour mener ensemble une mission utile à tous.
  licence: Personne publique constituée par une convention approuvée par l'État, dont les membres mettent en commun des moyens pour une activité d'utilité générale sans but lucratif. Elle se distingue des établissements publics.
  acronym: GIP
  contrasts: [groupement d'intérêt économique]
  related: [personne publique]
- headword: société d'économie mixte
  domain: administrative
  minLevel: 5
  plain: Entreprise qui appartient à la fois à des collectivités ou à l'État et à des investisseurs privés.
  licence: Entreprise de forme anonyme dont le capital associe des actionnaires publics et privés. Dans sa forme locale ordinaire, les collectivités et leurs groupements détiennent plus de la moitié du capital et des voix.
  acronym: SEM
  contrasts: [société publique locale]
  related: [entreprise publique, société anonyme]
- headword: société publique locale
  domain: administrative
  minLevel: 6
  plain: Entreprise possédée uniquement par des communes, départements, régions ou leurs groupements, et qui ne travaille que pour eux.
  licence: Entreprise de forme anonyme entièrement détenue par au moins deux collectivités ou groupements, agissant pour eux seuls et sur leur territoire. Créée en 2010, elle peut bénéficier du régime de la quasi-régie.
  articles: [cgct L1531-1]
  acronym: SPL
  contrasts: [société d'économie mixte]
  related: [quasi-régie, entreprise publique]
- headword: entreprise publique
  domain: administrative
  minLevel: 4
  plain: Organisme qui vend des biens ou des services et que l'État ou une collectivité contrôle, comme la SNCF.
  licence: Personne morale exerçant une activité industrielle ou commerciale sous l'influence dominante de l'État ou d'autres collectivités. Elle prend la forme d'un établissement public ou d'une société.
  related: [entreprise, nationalisation, société d'économie mixte]
- headword: ordre professionnel
  domain: administrative
  minLevel: 5
  plain: Organisme auquel doivent s'inscrire tous ceux qui exercent certains métiers, comme les médecins, et qui veille à leur bonne conduite.
  licence: Organisme privé à adhésion obligatoire, chargé d'une mission de service public, qui contrôle l'accès à un métier réglementé et en assure la discipline.
  contrasts: [syndicat]
  related: [profession réglementée, déontologie]
- headword: conseil de préfecture
  domain: administrative
  minLevel: 6
  plain: Ancien organe qui jugeait, dans le département, certains conflits avec l'administration, avant la création des tribunaux administratifs.
  licence: Ancienne juridiction locale créée en l'an VIII, dotée d'une compétence d'attribution, notamment en matière de travaux publics et de contributions directes. Les tribunaux administratifs lui ont succédé en 1953.
  related: [tribunal administratif]
- headword: régulation
  domain: administrative
  minLevel: 5
  plain: Surveillance d'un secteur, comme l'énergie ou les télécoms, par une autorité qui maintient l'équilibre entre la concurrence et l'intérêt de tous.
  licence: Mission consistant à établir et maintenir les équilibres d'un secteur ouvert à la concurrence. Souvent confiée à une autorité indépendante, elle combine règles, recommandations, règlement des différends et sanctions.
  related: [autorité administrative indépendante, droit souple]
- headword: puissance publique
  domain: administrative
  minLevel: 5
  plain: Pouvoir de commander et de contraindre que détiennent l'État et les collectivités ; le mot désigne aussi ces autorités elles-mêmes.
  licence: Pouvoir de commandement unilatéral dont sont investis l'État et les autres collectivités. Hauriou y voyait le critère du droit administratif, défini par ses moyens plutôt que par ses buts.
  related: [prérogative de puissance publique, souveraineté]
- headword: intercommunalité
  domain: administrative
  minLevel: 3
  plain: Fait, pour des villes et des villages voisins, de s'associer afin de gérer ensemble l'eau, les déchets ou les transports.
  licence: Coopération institutionnelle par laquelle des municipalités transfèrent des compétences à une structure qui les exerce à leur place. Elle est associative ou, lorsqu'elle dispose d'une fiscalité propre, fédérative.
  related: [établissement public de coopération intercommunale, communauté de communes, communauté d'agglomération]
- headword: établissement public de coopération intercommunale
  domain: administrative
  minLevel: 5
  plain: Organisme créé par plusieurs villes ou villages pour exercer à leur place certaines missions, avec son propre budget.
  licence: Personne publique regroupant exclusivement des communes et régie par les principes de spécialité et d'exclusivité. La catégorie comprend les syndicats de communes et les groupements à fiscalité propre.
  acronym: EPCI
  contrasts: [collectivité territoriale]
  related: [intercommunalité, établissement public, syndicat mixte]
- headword: syndicat mixte
  domain: administrative
  minLevel: 6
  plain: Organisme qui réunit des collectivités de niveaux différents pour gérer ensemble un équipement ou un service, comme un parc naturel.
  licence: Établissement public de coopération associant des personnes publiques de catégories différentes. Il est dit fermé s'il ne réunit que des communes et des intercommunalités, et ouvert s'il accueille d'autres membres.
  related: [établissement public, intercommunalité]
- headword: autorité publique indépendante
  domain: administrative
  minLevel: 6
  plain: Organisme de surveillance qui ne reçoit pas d'ordres du Gouvernement et possède sa propre existence juridique, comme le gendarme de la Bourse.
  licence: Organe de régulation soustrait à la hiérarchie ministérielle et doté de la personnalité morale. Il dispose de son budget, agit en justice et répond lui-même des dommages qu'il cause.
  acronym: API
  related: [autorité administrative indépendante, Autorité des marchés financiers]
- headword: force publique
  domain: administrative
  minLevel: 4
  plain: Ensemble des policiers et des gendarmes dont l'État dispose pour maintenir l'ordre et faire exécuter les lois et les jugements.
  licence: Ensemble des agents armés mis à la disposition des autorités pour maintenir l'ordre et assurer l'exécution des actes et des jugements. Le refus de son concours ouvre droit à réparation.
  articles: [ddhc 12]
  related: [police administrative, exécution d'office]
- headword: nationalisation
  domain: administrative
  minLevel: 4
  plain: Opération par laquelle l'État devient d'autorité propriétaire d'une entreprise privée, en dédommageant ceux qui la possédaient.
  licence: Transfert forcé de la propriété d'une entreprise à la collectivité, décidé par la loi pour cause de nécessité publique et moyennant une juste et préalable indemnité.
  articles: [const 34, ddhc 17]
  related: [entreprise publique, expropriation]
- headword: agent public
  domain: administrative
  minLevel: 4
  plain: Toute personne employée par une administration selon des règles propres à celle-ci, qu'elle soit fonctionnaire ou recrutée par contrat.
  licence: Personne employée par l'administration sous un régime de droit administratif, en qualité de titulaire, de stagiaire ou de contractuel. Ses litiges professionnels relèvent du juge administratif.
  related: [fonctionnaire, agent contractuel, fonction publique]
- headword: agent contractuel
  domain: administrative
  minLevel: 5
  plain: Personne embauchée par une administration, pour une durée limitée ou non, sans devenir fonctionnaire.
  licence: Membre non titulaire du personnel d'une administration, recruté par un engagement à durée déterminée ou indéterminée. Il occupe un emploi sans détenir de grade.
  contrasts: [fonctionnaire]
  related: [agent public]
- headword: traitement
  domain: administrative
  minLevel: 5
  plain: Salaire de base d'un fonctionnaire, auquel peuvent s'ajouter des primes et des indemnités.
  licence: Élément principal de la rémunération du fonctionnaire, calculé d'après l'indice attaché à son grade et à son échelon. Il n'est dû qu'après service fait.
  related: [point d'indice, fonctionnaire, salaire]
- headword: point d'indice
  domain: administrative
  minLevel: 5
  plain: Unité dont la valeur, fixée par le Gouvernement, sert à calculer le salaire de base de tous les fonctionnaires.
  licence: Unité de compte dont la valeur, fixée par décret, est multipliée par le nombre attaché à l'échelon de l'agent pour obtenir son traitement brut.
  related: [traitement]
- headword: concours administratif
  domain: administrative
  minLevel: 4
  plain: Série d'épreuves qui classe des candidats pour choisir les meilleurs et leur offrir un nombre limité de postes de fonctionnaire.
  licence: Mode de recrutement de principe des fonctionnaires, dans lequel un jury classe les candidats par ordre de mérite. Il met en œuvre l'égal accès aux emplois publics.
  articles: [ddhc 6]
  related: [fonction publique, titularisation]
- headword: titularisation
  domain: administrative
  minLevel: 5
  plain: Décision qui fait d'un agent un fonctionnaire à part entière, en général à la fin de son stage.
  licence: Acte conférant à un agent un grade dans la hiérarchie administrative et l'intégrant durablement dans un corps ou un cadre d'emplois. Le stagiaire y a vocation, sans y avoir droit.
  related: [fonctionnaire, concours administratif]
- headword: avancement
  domain: administrative
  minLevel: 5
  plain: Progression d'un fonctionnaire dans sa carrière, grâce à son ancienneté ou à ses mérites, qui augmente son salaire.
  licence: Accès d'un fonctionnaire à un échelon ou à un grade supérieur au sein de son corps. Le premier dépend de l'ancienneté, le second du choix, d'un examen ou d'un concours professionnel.
  related: [fonctionnaire, traitement]
- headword: cadre d'emplois
  domain: administrative
  minLevel: 6
  plain: Famille de fonctionnaires des collectivités locales qui exercent des métiers voisins et suivent les mêmes règles de carrière.
  licence: Groupe de fonctionnaires territoriaux soumis au même statut particulier et ayant vocation aux mêmes grades. Il est l'équivalent du corps dans la fonction publique de l'État.
  related: [statut particulier, fonction publique]
- headword: statut particulier
  domain: administrative
  minLevel: 6
  plain: Texte qui fixe le recrutement et la carrière d'une catégorie précise de fonctionnaires, comme les professeurs certifiés.
  licence: Décret fixant, pour un corps ou un cadre d'emplois, les missions, les grades et les règles de recrutement et d'avancement. Il complète les règles communes à tous les fonctionnaires.
  related: [cadre d'emplois, fonction publique]
- headword: révocation
  domain: administrative
  minLevel: 5
  plain: Renvoi définitif d'un fonctionnaire, prononcé pour le punir d'une faute très grave.
  licence: Sanction disciplinaire la plus lourde, qui exclut définitivement un fonctionnaire du service. Elle est motivée et prononcée après avis du conseil de discipline.
  otherSenses: [{ domain: civil, text: "Anéantissement d'un acte, tel un testament, une offre ou un mandat, par la volonté de son auteur, par la loi ou par le juge." }, { domain: business, text: "Décision mettant fin avant terme aux fonctions d'un dirigeant de société." }]
  contrasts: [blâme]
  related: [radiation des cadres, conseil de discipline]
- headword: blâme
  domain: administrative
  minLevel: 4
  plain: Reproche officiel adressé à un agent fautif et noté dans son dossier, sans perte de salaire ni de poste.
  licence: Sanction disciplinaire morale du premier groupe, inscrite au dossier du fonctionnaire, à la différence de l'avertissement. Elle s'efface après trois ans sans nouvelle sanction.
  contrasts: [révocation]
  related: [fonctionnaire]
- headword: détachement
  domain: administrative
  minLevel: 5
  plain: Situation d'un fonctionnaire parti occuper un autre poste, payé par son nouvel employeur, tout en poursuivant sa carrière d'origine.
  licence: Position du fonctionnaire placé hors de son corps d'origine, où il conserve ses droits à l'avancement et à la retraite. L'organisme d'accueil le rémunère.
  otherSenses: [{ domain: labour, text: "Envoi temporaire d'un salarié dans un autre État, pour le compte de son employeur et avec maintien de son contrat." }]
  contrasts: [disponibilité, mise à disposition]
  related: [fonctionnaire]
- headword: disponibilité
  domain: administrative
  minLevel: 5
  plain: Situation d'un fonctionnaire qui quitte son service pour un temps, sans salaire, avec la possibilité d'y revenir.
  licence: Position du fonctionnaire placé temporairement hors de son administration, qui cesse d'être rémunéré et, en principe, d'acquérir des droits à l'avancement et à la retraite.
  contrasts: [détachement]
  related: [fonctionnaire]
- headword: mise à disposition
  domain: administrative
  minLevel: 6
  plain: Prêt d'un fonctionnaire à un autre organisme, alors que son administration d'origine continue de le payer.
  licence: Situation du fonctionnaire qui demeure dans son corps, est réputé occuper son emploi et en perçoit la rémunération, mais sert ailleurs. Elle requiert son accord et une convention.
  contrasts: [détachement]
  related: [fonctionnaire]
- headword: devoir de réserve
  domain: administrative
  minLevel: 4
  plain: Obligation pour un fonctionnaire de rester mesuré quand il exprime publiquement ses opinions, même en dehors de son travail.
  licence: Obligation jurisprudentielle de retenue dans l'expression des opinions, imposée aux agents publics même hors du service. Son intensité varie avec le rang, les fonctions et la publicité des propos.
  synonyms: [obligation de réserve]
  contrasts: [discrétion professionnelle]
  related: [neutralité du service public]
- headword: obéissance hiérarchique
  domain: administrative
  minLevel: 5
  plain: Obligation pour un fonctionnaire de suivre les ordres de ses chefs, sauf ordre clairement illégal et gravement nuisible.
  licence: Devoir de l'agent public de se conformer aux instructions de son supérieur. Il cesse lorsque l'ordre est manifestement illégal et de nature à compromettre gravement un intérêt public.
  related: [pouvoir hiérarchique]
- headword: discrétion professionnelle
  domain: administrative
  minLevel: 5
  plain: Obligation pour un agent de ne pas raconter ce qu'il apprend au travail sur les affaires de son administration.
  licence: Obligation de l'agent public de taire, dans l'intérêt du service, les faits et documents connus par ses fonctions. L'autorité dont il dépend peut l'en délier.
  contrasts: [devoir de réserve]
  related: [secret professionnel]
- headword: protection fonctionnelle
  domain: administrative
  minLevel: 5
  plain: Aide que l'administration doit à son agent agressé, menacé ou poursuivi à cause de son travail, par exemple en payant son avocat.
  licence: Garantie due par la collectivité à l'agent attaqué ou mis en cause en raison de son service, en l'absence de faute personnelle. Elle comprend assistance juridique et réparation.
  related: [agent public, faute personnelle]
- headword: conflit d'intérêts
  domain: administrative
  minLevel: 4
  plain: Situation d'un responsable dont les liens personnels ou financiers risquent d'influencer les décisions qu'il doit prendre pour les autres.
  licence: Interférence entre une mission et des attaches publiques ou privées, de nature à en influencer ou à paraître en influencer l'exercice impartial. Elle impose de s'abstenir ou de la faire cesser.
  related: [prise illégale d'intérêts, déontologie]
- headword: conseil de discipline
  domain: administrative
  minLevel: 3
  plain: Groupe réuni pour entendre un agent ou un élève accusé d'une faute grave et se prononcer sur sa punition.
  licence: Organe paritaire consulté, après une procédure contradictoire, avant toute sanction d'un fonctionnaire autre que celles du premier groupe. Dans les collèges et lycées, l'instance du même nom prononce elle-même la sanction.
  related: [commission administrative paritaire, révocation]
- headword: cumul d'activités
  domain: administrative
  minLevel: 5
  plain: Fait, pour un agent de l'administration, d'avoir un second travail rémunéré, ce qui n'est permis que dans certains cas.
  licence: Exercice par un agent public d'une occupation lucrative en plus de son emploi. Interdit en principe, il est admis à titre accessoire sur autorisation et libre pour les œuvres de l'esprit.
  contrasts: [pantouflage]
  related: [agent public]
- headword: pantouflage
  domain: administrative
  minLevel: 5
  plain: Nom familier du départ d'un haut fonctionnaire vers un poste dans une entreprise privée.
  licence: Passage d'un agent public dans le secteur privé, soumis à un contrôle déontologique. L'agent commet un délit s'il rejoint une entreprise moins de trois ans après l'avoir contrôlée.
  articles: [pen 432-13]
  related: [conflit d'intérêts, Haute Autorité pour la transparence de la vie publique]
- headword: commission administrative paritaire
  domain: administrative
  minLevel: 6
  plain: Groupe où représentants du personnel et de l'employeur public, en nombre égal, donnent leur avis sur certaines décisions défavorables à un fonctionnaire.
  licence: Instance consultative composée à égalité de représentants de l'employeur et d'élus des fonctionnaires, saisie de certaines décisions individuelles. La réforme de 2019 lui a retiré mutations et avancements.
  acronym: CAP
  related: [conseil de discipline]
- headword: radiation des cadres
  domain: administrative
  minLevel: 6
  plain: Décision constatant qu'une personne n'est plus fonctionnaire, par exemple après sa retraite, sa démission ou l'abandon de son poste.
  licence: Acte tirant les conséquences d'une cessation définitive de fonctions, quelle qu'en soit la cause, et emportant perte de la qualité de fonctionnaire.
  related: [révocation, fonctionnaire]
- headword: séparation du grade et de l'emploi
  domain: administrative
  minLevel: 6
  plain: Règle selon laquelle un fonctionnaire conserve son rang même si son poste change ou disparaît.
  licence: Principe du système de la carrière selon lequel le fonctionnaire est titulaire de son rang, tandis que l'administration dispose des postes dans l'intérêt du service.
  related: [fonction publique, titularisation]
- headword: fonctionnaire de fait
  domain: administrative
  minLevel: 6
  plain: Personne qui a exercé une charge publique sans y être régulièrement nommée, mais dont les décisions restent valables.
  licence: Personne dépourvue d'investiture régulière dont les actes sont néanmoins tenus pour valides, en raison de l'apparence ou de la nécessité d'assurer la continuité du service.
  related: [théorie de l'apparence, circonstances exceptionnelles]
- headword: permis de conduire
  domain: administrative
  minLevel: 1
  plain: Autorisation qu'il faut obtenir, en réussissant un examen, pour prendre le volant d'une voiture.
  licence: Autorisation de police délivrée après examen, nécessaire pour piloter certaines catégories de véhicules à moteur. Affectée d'un capital de points, elle peut être suspendue, annulée ou invalidée.
  related: [police spéciale]
- headword: carte d'identité
  domain: administrative
  minLevel: 1
  plain: Petit document officiel, avec une photo, qui prouve qui l'on est et de quel pays on a la nationalité.
  licence: Titre délivré par l'État à tout Français qui le demande pour certifier qui il est. Facultative, elle permet aussi de circuler dans l'Union européenne.
  variants: [carte nationale d'identité]
  acronym: CNI
  related: [identité, passeport]
- headword: mutabilité du service public
  domain: administrative
  minLevel: 5
  plain: Règle selon laquelle l'administration peut faire évoluer ses prestations avec les besoins et les techniques, sans que les usagers puissent s'y opposer.
  licence: Principe selon lequel une activité d'intérêt général doit pouvoir s'adapter à l'évolution des besoins. Usagers, agents et cocontractants n'ont aucun droit au maintien de son organisation.
  synonyms: [adaptabilité du service public]
  contrasts: [continuité du service public]
  related: [lois de Rolland]
- headword: neutralité du service public
  domain: administrative
  minLevel: 4
  plain: Règle qui interdit à l'administration et à ses agents de montrer ou de favoriser une religion ou une opinion politique.
  licence: Principe interdisant à l'administration et à ses agents de manifester des convictions politiques, religieuses ou philosophiques dans leurs fonctions. Corollaire de l'égalité, il ne s'impose pas aux usagers.
  related: [laïcité, égalité devant le service public, devoir de réserve]
- headword: égalité devant le service public
  domain: administrative
  minLevel: 4
  plain: Règle selon laquelle l'administration doit offrir les mêmes prestations, au même tarif, aux usagers qui sont dans la même situation.
  licence: Principe imposant de traiter identiquement les usagers placés dans une situation comparable. Une différence suppose une loi, une différence de situation appréciable ou une nécessité d'intérêt général (CE, Denoyez et Chorques, 1974).
  related: [principe d'égalité, lois de Rolland]
- headword: lois de Rolland
  domain: administrative
  minLevel: 5
  plain: Nom des trois grandes règles de tout service public, qui doit fonctionner sans interruption, traiter chacun pareillement et savoir évoluer.
  licence: Principes de continuité, d'égalité et de mutabilité communs à tous les services publics, systématisés par la doctrine dans l'entre-deux-guerres. Ils s'appliquent quel que soit le gestionnaire.
  related: [continuité du service public, égalité devant le service public, mutabilité du service public]
- headword: police générale
  domain: administrative
  minLevel: 5
  plain: Pouvoir du maire, du préfet ou du Premier ministre de prévenir les désordres de toute sorte sur son territoire.
  licence: Pouvoir de maintenir l'ordre public sur un territoire, à l'égard de toute activité et de toute personne. Il appartient principalement au Premier ministre, au préfet et au maire.
  articles: [cgct L2212-2]
  contrasts: [police spéciale]
  related: [police administrative, ordre public]
- headword: police spéciale
  domain: administrative
  minLevel: 5
  plain: Pouvoir donné par un texte à une autorité pour encadrer un domaine précis, comme la chasse, le cinéma ou les usines dangereuses.
  licence: Pouvoir de prévention institué par un texte pour une activité, un lieu ou une catégorie de personnes déterminés, avec une autorité, une procédure ou un but propres.
  contrasts: [police générale]
  related: [police administrative, concours de polices]
- headword: concours de polices
  domain: administrative
  minLevel: 5
  plain: Situation où plusieurs autorités, comme un ministre et un maire, peuvent réglementer la même activité pour éviter des troubles.
  licence: Intervention de plusieurs autorités chargées de l'ordre public sur un même objet. L'autorité locale ne peut qu'aggraver la mesure supérieure, si des circonstances locales le justifient et qu'aucune compétence exclusive ne s'y oppose.
  related: [police générale, police spéciale]
- headword: sécurité publique
  domain: administrative
  minLevel: 4
  plain: Protection des personnes et des biens contre les accidents et les agressions, que les autorités doivent assurer.
  licence: Composante de l'ordre public visant à prévenir les accidents et les atteintes aux personnes et aux biens. Elle fonde par exemple la réglementation de la circulation.
  articles: [cgct L2212-2]
  contrasts: [salubrité publique]
  related: [ordre public, police administrative]
- headword: tranquillité publique
  domain: administrative
  minLevel: 4
  plain: Calme auquel les habitants ont droit et que le maire protège, par exemple contre le bruit la nuit.
  licence: Composante de l'ordre public visant à préserver le repos des habitants contre les bruits, attroupements et gênes excédant les inconvénients normaux de la vie collective.
  articles: [cgct L2212-2]
  contrasts: [salubrité publique]
  related: [ordre public, police administrative]
- headword: salubrité publique
  domain: administrative
  minLevel: 4
  plain: Propreté et hygiène que les autorités doivent garantir pour éviter les maladies, par exemple en surveillant l'eau et les déchets.
  licence: Objectif de police tenant à l'hygiène et à la prévention des maladies et des pollutions. Il justifie le contrôle de l'eau, des denrées et des déchets.
  articles: [cgct L2212-2]
  contrasts: [tranquillité publique]
  related: [ordre public, police administrative]
- headword: moralité publique
  domain: administrative
  minLevel: 5
  plain: Idée commune de ce qui est décent, au nom de laquelle un maire peut parfois interdire un spectacle ou une affiche.
  licence: Élément immatériel de l'ordre public tenant à la décence communément admise. Il ne fonde une interdiction municipale qu'en présence de circonstances locales (CE, Films Lutetia, 1959).
  related: [ordre public, bonnes mœurs]
- headword: réquisition
  domain: administrative
  minLevel: 4
  plain: Ordre par lequel une autorité oblige quelqu'un à fournir un bien ou à travailler, pour répondre à un besoin urgent.
  licence: Procédé unilatéral par lequel l'administration impose, contre indemnité, une prestation de services, l'usage d'un bien ou la cession d'un meuble pour un besoin d'intérêt général.
  otherSenses: [{ domain: procedure, text: "Demande par laquelle le ministère public invite une juridiction à prendre une décision déterminée." }]
  articles: [cgct L2215-1]
  contrasts: [expropriation]
  related: [prérogative de puissance publique]
- headword: sanction administrative
  domain: administrative
  minLevel: 5
  plain: Punition décidée directement par une autorité publique, sans passer par un tribunal, contre celui qui a enfreint une règle.
  licence: Décision unilatérale à finalité répressive, infligée par une autorité non juridictionnelle en raison d'un manquement. Elle respecte les droits de la défense et ne peut priver de liberté.
  contrasts: [police administrative]
  related: [amende administrative, fermeture administrative]
- headword: amende administrative
  domain: administrative
  minLevel: 5
  plain: Somme à payer en punition d'un manquement, fixée par une autorité publique et non par un tribunal.
  licence: Sanction pécuniaire prononcée par une autorité non juridictionnelle, sur le fondement d'un texte et après une procédure contradictoire. Elle peut être contestée devant un juge.
  related: [sanction administrative, amende]
- headword: fermeture administrative
  domain: administrative
  minLevel: 4
  plain: Décision du préfet ou du maire qui oblige un bar, un restaurant ou un magasin à cesser d'accueillir des clients.
  licence: Mesure par laquelle une autorité de police interdit, le plus souvent temporairement, l'exploitation d'un établissement en raison d'infractions ou d'un risque pour l'ordre ou la santé publics.
  related: [police spéciale, sanction administrative]
