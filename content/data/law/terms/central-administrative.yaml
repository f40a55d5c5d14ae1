- headword: service public
  domain: administrative
  minLevel: 1
  plain: Activité organisée par l'État ou la commune pour être utile à tous, comme l'école ou les pompiers.
  licence: Activité d'intérêt général assurée par l'administration ou, sous son contrôle, par une personne privée. Elle obéit aux principes de continuité, d'égalité et d'adaptation.
  master: Mission d'intérêt général assumée par une personne publique, dont Duguit et Jèze firent le fondement du droit administratif. Gérée par une personne privée, elle se reconnaît aux prérogatives de puissance publique ou, depuis l'arrêt APREI, à un faisceau d'indices révélant l'intention de l'administration.
  contrasts: [police administrative]
  related: [service public industriel et commercial, établissement public]
- headword: service public industriel et commercial
  domain: administrative
  minLevel: 5
  plain: Activité utile à tous mais gérée comme une entreprise et payée par ses usagers, telle la distribution de l'eau.
  licence: Activité d'intérêt général que son objet, ses ressources et son fonctionnement rapprochent d'une entreprise, et qui relève pour l'essentiel du droit privé.
  master: Service à gestion privée, issu de l'arrêt Bac d'Eloka et identifié, dans le silence de la loi, par trois indices fixés en 1956. Ses litiges avec les usagers et les agents vont au juge judiciaire, sauf pour le directeur et le comptable public ; son organisation reste administrative.
  acronym: SPIC
  related: [service public, établissement public]
- headword: police administrative
  domain: administrative
  minLevel: 4
  plain: Mesures prises à l'avance, par un maire ou un préfet, pour éviter les accidents et les désordres.
  licence: Activité qui vise à prévenir les atteintes à l'ordre public en limitant les libertés. Ses mesures doivent être nécessaires, adaptées et proportionnées.
  master: Fonction préventive de maintien de l'ordre public, insusceptible de délégation à une personne privée. Générale, elle appartient au Premier ministre, au préfet et au maire, qui peut aggraver les mesures nationales selon les circonstances locales ; spéciale, elle repose sur un texte et peut être exclusive.
  articles: [cgct L2212-2]
  contrasts: [police judiciaire]
  related: [ordre public]
- headword: police judiciaire
  domain: procedure
  minLevel: 3
  plain: Travail d'enquête qui consiste à constater une infraction, à réunir les preuves et à retrouver son auteur.
  licence: Activité qui consiste à constater des infractions déterminées, à en rassembler les preuves et à en rechercher les auteurs, sous la direction du procureur de la République.
  master: Fonction répressive, que distingue de la police administrative un critère finaliste, le lien de l'opération avec une infraction déterminée, commise ou sur le point de l'être. Les mêmes agents exerçant les deux, cette qualification décide de la compétence du juge judiciaire.
  articles: [cpp 12, cpp 14]
  related: [garde à vue, ministère public]
- headword: acte administratif unilatéral
  domain: administrative
  minLevel: 5
  plain: Décision qu'une autorité publique prend seule et qui s'impose sans l'accord des personnes concernées, comme un arrêté du maire.
  licence: Décision par laquelle une autorité publique modifie l'ordre juridique sans le consentement de ses destinataires. Elle est réglementaire ou individuelle.
  master: Expression du privilège du préalable, exécutoire dès sa publicité sans recours au juge, et en principe non rétroactive. Créateur de droits, il ne peut être retiré ou abrogé d'office que s'il est illégal et dans les quatre mois ; un règlement illégal doit être abrogé.
  articles: [crpa L200-1, crpa L242-1]
  contrasts: [contrat administratif]
  related: [pouvoir réglementaire, recours pour excès de pouvoir]
- headword: contrat administratif
  domain: administrative
  minLevel: 5
  plain: Accord passé par une collectivité, par exemple pour construire une route, et soumis à des règles qui protègent l'intérêt général.
  licence: Convention soumise au droit public, par détermination de la loi ou parce qu'une personne publique l'a conclue pour l'exécution d'un service public ou avec une clause exorbitante.
  master: Convention dont le régime inégalitaire permet à l'administration de contrôler, sanctionner, modifier et résilier pour motif d'intérêt général. Le cocontractant a droit en retour à l'équilibre financier, que servent le fait du prince, l'imprévision et les sujétions imprévues.
  articles: [ccp L6]
  related: [imprévision, service public]
- headword: recours pour excès de pouvoir
  domain: administrative
  minLevel: 4
  plain: Demande faite au juge d'annuler une décision de l'administration parce qu'elle est illégale.
  licence: Action qui tend seulement à l'annulation d'un acte administratif pour illégalité. Elle est ouverte, même sans texte, à toute personne intéressée, en principe pendant deux mois.
  master: Procès fait à un acte, selon Laferrière, fondé sur des moyens de légalité externe ou interne. L'annulation vaut à l'égard de tous et rétroagit ; l'injonction, la substitution de motifs et la modulation dans le temps le rapprochent aujourd'hui du plein contentieux.
  articles: [cja R421-1]
  acronym: REP
  contrasts: [recours de plein contentieux]
  related: [principe de légalité, acte administratif unilatéral]
- headword: recours de plein contentieux
  domain: administrative
  minLevel: 5
  plain: Procès contre l'administration dans lequel le juge peut remplacer la décision par la sienne ou accorder de l'argent.
  licence: Action dans laquelle le juge administratif peut, au-delà de l'annulation, réformer la décision ou prononcer une condamnation pécuniaire.
  master: Contentieux où le juge dispose de pouvoirs étendus et statue en principe d'après la situation au jour de sa décision. Subjectif en matière de contrats et de responsabilité, il est objectif pour l'impôt, les élections et les sanctions infligées aux administrés.
  synonyms: [recours de pleine juridiction]
  related: [responsabilité administrative, contrat administratif]
- headword: principe de légalité
  domain: administrative
  minLevel: 4
  plain: Règle selon laquelle l'administration doit elle-même obéir au droit dans tout ce qu'elle décide.
  licence: Soumission de l'administration à l'ensemble des normes qui lui sont supérieures, ainsi qu'à ses propres règlements.
  master: Exigence de conformité de l'action administrative à un bloc qui va de la Constitution et des traités aux règlements. Son intensité varie de la compétence liée au pouvoir discrétionnaire ; les circonstances exceptionnelles l'assouplissent et les actes de gouvernement échappent à sa sanction.
  related: [hiérarchie des normes, État de droit, recours pour excès de pouvoir]
- headword: principe général du droit
  domain: administrative
  minLevel: 5
  plain: Règle non écrite que le juge dégage lui-même et que l'administration doit respecter.
  licence: Norme non écrite dégagée par le juge et applicable même sans texte, qui s'impose à toute autorité administrative. Seule la loi peut y déroger.
  master: Norme jurisprudentielle consacrée à la Libération, à laquelle Chapus attribue une valeur infralégislative et supradécrétale, puisqu'elle lie même le règlement autonome. Droits de la défense, égalité ou sécurité juridique en relèvent, souvent doublés aujourd'hui de garanties constitutionnelles ou européennes.
  acronym: PGD
  variants: [principes généraux du droit]
  related: [principe de légalité, jurisprudence]
- headword: Conseil d'État
  domain: administrative
  minLevel: 3
  plain: Le plus haut juge des conflits avec l'administration, qui donne aussi son avis au Gouvernement sur les projets de loi.
  licence: Juridiction suprême de l'ordre administratif, également chargée de donner au Gouvernement des avis sur ses projets de loi, d'ordonnance et de certains décrets.
  master: Institution créée en l'an VIII, passée de la justice retenue à la justice déléguée par la loi du 24 mai 1872. Juge de cassation, parfois d'appel ou de premier ressort, il concilie ses fonctions consultative et contentieuse avec l'impartialité par des règles de déport.
  articles: [cja L111-1, cja L112-1]
  contrasts: [Conseil constitutionnel, Tribunal des conflits]
  related: [pourvoi en cassation]
- headword: Tribunal des conflits
  domain: administrative
  minLevel: 4
  plain: Juridiction qui décide si une affaire relève du juge administratif ou du juge judiciaire.
  licence: Juridiction paritaire chargée de régler les difficultés de compétence entre l'ordre administratif et l'ordre judiciaire.
  master: Régulateur du dualisme juridictionnel, rétabli par la loi du 24 mai 1872 et composé à égalité de membres des deux cours suprêmes. Il tranche les conflits positifs et négatifs et statue sur renvoi ; depuis la réforme de 2015, le garde des Sceaux ne le préside plus.
  related: [compétence, voie de fait]
- headword: responsabilité administrative
  domain: administrative
  minLevel: 4
  plain: Devoir, pour l'État, une commune ou un hôpital public, de réparer les torts causés par son activité.
  licence: Obligation, pour une personne publique, de réparer les dommages que cause son activité, selon des règles distinctes du Code civil.
  master: Régime autonome et largement prétorien, né de l'arrêt Blanco. Il repose en principe sur la faute, que constitue toute illégalité ; la faute lourde a reculé jusqu'à ne subsister que pour quelques activités, dont le contrôle et la justice, tandis que progressaient les régimes sans faute.
  related: [faute de service, responsabilité sans faute, responsabilité civile]
- headword: responsabilité sans faute
  domain: administrative
  minLevel: 5
  plain: Devoir d'indemniser une victime alors même que l'administration n'a rien fait de mal.
  licence: Régime dans lequel une personne publique doit réparation en l'absence de tout manquement, sur le fondement du risque ou de la rupture d'égalité devant les charges publiques.
  master: Régime d'ordre public, dont seules exonèrent la force majeure et la faute de la victime. Le risque couvre choses dangereuses, collaborateurs occasionnels et tiers aux ouvrages publics ; la rupture d'égalité, née d'une loi ou d'un acte légal, exige un préjudice grave et spécial.
  related: [responsabilité administrative, principe d'égalité]
- headword: faute de service
  domain: administrative
  minLevel: 5
  plain: Erreur commise dans le fonctionnement ordinaire de l'administration, dont elle paie elle-même les conséquences.
  licence: Manquement non détachable des fonctions, imputé à l'administration, qui en répond seule devant le juge administratif.
  master: Défaillance, anonyme ou individuelle, qui révèle selon Laferrière un administrateur plus ou moins sujet à erreur. L'agent n'en supporte pas la charge civile, même si elle constitue une infraction ; lorsqu'elle se cumule avec sa faute personnelle, la dette se répartit par action récursoire.
  contrasts: [faute personnelle]
  related: [responsabilité administrative]
- headword: faute personnelle
  domain: administrative
  minLevel: 5
  plain: Acte d'un agent public si grave ou si étranger à son travail qu'il doit en payer lui-même les conséquences.
  licence: Manquement d'un agent public qui se détache de ses fonctions par son mobile privé ou sa gravité, et l'engage sur son propre patrimoine devant le juge judiciaire.
  master: Faute détachable, distinguée depuis l'arrêt Pelletier, qui révèle l'homme avec ses passions plutôt que l'administrateur. Tant qu'elle n'est pas dépourvue de tout lien avec le service, la victime peut réclamer le tout à l'administration, qui se retourne ensuite contre l'agent.
  related: [responsabilité administrative]
- headword: voie de fait
  domain: administrative
  minLevel: 5
  plain: Atteinte si grave et si irrégulière de l'administration à la liberté ou à la propriété que le juge ordinaire peut intervenir.
  licence: Agissement gravement irrégulier de l'administration, qui porte atteinte à la liberté individuelle ou éteint un droit de propriété, et relève du juge judiciaire.
  master: Exception à la séparation des autorités, qui suppose une exécution forcée irrégulière ou une décision manifestement insusceptible de se rattacher à un pouvoir de l'administration. L'arrêt Bergoend l'a rendue résiduelle en 2013, le référé-liberté offrant désormais une protection équivalente.
  articles: [const 66]
  related: [Tribunal des conflits, référé]
- headword: domaine public
  domain: administrative
  minLevel: 3
  plain: Les biens de l'État ou des communes qui servent à tous et ne peuvent être vendus, comme les routes et les plages.
  licence: Ensemble des biens de l'administration affectés à l'usage direct de tous ou, moyennant un aménagement indispensable, à un service d'intérêt général. Ils sont inaliénables et imprescriptibles.
  master: Régime protecteur de l'affectation, qui se superpose à la propriété publique et ne cesse en principe que par désaffectation et déclassement. L'usage collectif y est libre ; l'occupation privative exige un titre précaire, en principe payant et, pour une exploitation économique, attribué après sélection.
  otherSenses:
    - domain: business
      text: Situation d'une œuvre ou d'une invention que chacun peut exploiter librement, une fois le monopole expiré.
  articles: [cgppp L2111-1, cgppp L3111-1]
  related: [service public, propriété]
- headword: établissement public
  domain: administrative
  minLevel: 4
  plain: Organisme créé par l'État ou une collectivité pour une mission précise, avec son propre budget, comme une université.
  licence: Personne morale autonome, rattachée à l'État ou à une collectivité territoriale et chargée d'une mission spécialisée d'intérêt général.
  master: Personne publique instrument de la décentralisation fonctionnelle, régie par les principes d'autonomie, de rattachement et de spécialité. Administratif ou industriel et commercial, il échappe aux voies d'exécution et aux procédures collectives ; seule la loi en crée une nouvelle catégorie.
  articles: [const 34]
  related: [personne morale, service public, décentralisation]
- headword: décentralisation
  domain: administrative
  minLevel: 3
  plain: Transfert de pouvoirs de l'État aux communes, aux départements et aux régions, dirigés par des élus.
  licence: Transfert de compétences de l'État à des personnes publiques distinctes de lui, qui s'administrent librement par des conseils élus.
  master: Aménagement de l'État unitaire, qui confère une autonomie administrative mais non législative. La loi du 2 mars 1982 a remplacé la tutelle par un contrôle de légalité a posteriori ; la révision de 2003 y a ajouté subsidiarité, expérimentation et autonomie financière.
  articles: [const 1, const 72]
  contrasts: [déconcentration]
- headword: déconcentration
  domain: administrative
  minLevel: 4
  plain: Fait, pour l'État, de laisser décider sur place ses propres représentants, comme les préfets.
  licence: Attribution d'un pouvoir de décision à des agents locaux de l'État, nommés par lui et soumis à son autorité hiérarchique.
  master: Redistribution du pouvoir au sein d'une même personne morale, érigée en règle de droit commun par la loi du 6 février 1992. Le supérieur conserve, même sans texte, ses pouvoirs d'instruction, d'annulation et de réformation, y compris pour des motifs d'opportunité.
  articles: [const 72]
- headword: acte de gouvernement
  domain: administrative
  minLevel: 5
  plain: Décision très politique du pouvoir exécutif, comme dissoudre l'Assemblée, qu'aucun juge n'accepte d'annuler.
  licence: Décision de l'exécutif insusceptible de recours, parce qu'elle touche aux rapports entre pouvoirs publics constitutionnels ou à la conduite des relations internationales.
  master: Acte couvert par une immunité juridictionnelle, identifié par une liste jurisprudentielle depuis l'abandon du mobile politique en 1875. La théorie de l'acte détachable en a réduit le champ, notamment en matière d'extradition.
  related: [principe de légalité, recours pour excès de pouvoir]
- headword: expropriation
  domain: administrative
  minLevel: 3
  plain: Obligation de céder son terrain ou sa maison, contre une indemnité, pour un projet utile à tous.
  licence: Procédure par laquelle l'État contraint une personne à céder un immeuble dans un but d'utilité publique, moyennant une juste et préalable indemnité.
  master: Cession forcée en deux phases. La phase administrative aboutit à la déclaration d'utilité publique, contrôlée par la théorie du bilan, et à l'arrêté de cessibilité ; la phase judiciaire transfère la propriété et fixe l'indemnité, qui couvre le préjudice direct, matériel et certain.
  articles: [civ 545, ddhc 17]
  variants: [expropriation pour cause d'utilité publique]
  related: [propriété]
- headword: pouvoir réglementaire
  domain: administrative
  minLevel: 4
  plain: Droit, pour le Gouvernement ou un maire, de fixer des règles générales sans vote du Parlement.
  licence: Compétence des autorités exécutives et administratives pour édicter des normes générales et impersonnelles. Au niveau national, elle appartient en principe au Premier ministre.
  master: Compétence normative de l'exécutif, exercée pour l'application des lois ou, hors de leur domaine, de façon autonome. Le président signe les décrets délibérés en conseil des ministres ; les ministres n'en disposent que sur habilitation ou comme chefs de service.
  articles: [const 21, const 37]
  related: [acte administratif unilatéral, loi, ordonnance, police administrative]
