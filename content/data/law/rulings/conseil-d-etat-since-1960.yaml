- headword: Rubin de Servens
  court: conseilEtat
  formation: Assemblée
  date: 1962-03-02
  docket: "55049"
  domain: administrative
  plain: Le juge ne contrôle pas la décision du président de prendre les pleins pouvoirs en cas de crise.
  principle: La décision de recourir à l'article 16 de la Constitution est un acte de gouvernement, et les mesures prises dans le domaine de la loi échappent au juge administratif.
  facts: Après le putsch d'Alger, le général de Gaulle met en œuvre l'article 16 et crée un tribunal militaire. Des officiers attaquent cette création.
  question: Les décisions prises au titre des pouvoirs exceptionnels sont-elles susceptibles de recours ?
  solution: La mesure touche à la procédure pénale et à la création d'un ordre de juridiction. Elle est législative, et le Conseil d'État est incompétent.
  significance: Sous l'article 16, seules les mesures qui relèvent du règlement et les décisions individuelles restent contrôlées.
  status: standing
  terms: [acte de gouvernement, président de la République]
- headword: Canal
  otherNames: ["Canal, Robin et Godot"]
  court: conseilEtat
  formation: Assemblée
  date: 1962-10-19
  docket: "58502"
  domain: administrative
  plain: Même autorisé par un référendum, le président ne pouvait pas créer un tribunal d'exception jugeant sans aucun recours.
  principle: Une ordonnance prise sur habilitation référendaire reste un acte administratif, soumis aux principes généraux du droit pénal.
  facts: Habilité par le référendum sur les accords d'Évian, le président crée une Cour militaire de justice. Trois membres de l'OAS qu'elle a condamnés, dont l'un à mort, attaquent l'ordonnance.
  question: Le juge peut-il annuler une ordonnance prise en vertu d'une loi référendaire ?
  solution: L'ordonnance est annulée. Les circonstances ne rendaient pas nécessaires de telles atteintes aux garanties pénales, notamment l'exclusion de tout recours.
  significance: L'arrêt, qui provoqua une grave crise avec l'exécutif, est devenu un symbole de l'indépendance du Conseil d'État.
  status: standing
  terms: [ordonnance, principe général du droit, président de la République]
- headword: Compagnie générale d'énergie radio-électrique
  court: conseilEtat
  formation: Assemblée
  date: 1966-03-30
  docket: "50515"
  domain: administrative
  minLevel: 6
  plain: Celui qui subit presque seul un tort grave à cause d'un accord entre pays peut être indemnisé par l'État.
  principle: Une convention internationale peut engager la responsabilité sans faute de l'État si elle cause un préjudice grave et spécial.
  facts: Les installations d'une société de radio ont été utilisées par l'occupant allemand. Des accords signés par la France ajournent l'examen de sa créance sur l'Allemagne.
  question: L'État répond-il des dommages causés par un traité ?
  solution: Il le peut, au nom de l'égalité devant les charges publiques. Le préjudice, commun à de nombreuses victimes, n'est cependant pas spécial.
  significance: L'arrêt transpose aux traités la responsabilité du fait des lois.
  status: standing
  terms: [responsabilité sans faute, traité]
- headword: Crédit foncier de France
  court: conseilEtat
  formation: Section
  date: 1970-12-11
  docket: "78880"
  domain: administrative
  plain: L'administration peut se fixer une ligne de conduite, à condition d'examiner chaque dossier et de pouvoir s'en écarter.
  principle: Une autorité dépourvue de pouvoir réglementaire peut orienter ses décisions par des directives, sauf à y déroger pour un motif particulier ou d'intérêt général.
  facts: Une aide à l'amélioration de l'habitat est refusée à des propriétaires par référence aux orientations d'une commission nationale.
  question: L'administration peut-elle fonder un refus sur de simples orientations générales ?
  solution: Elle le peut si elles n'ajoutent aucune condition et respectent le but du texte, et si rien ne justifiait d'y déroger.
  significance: Rebaptisées lignes directrices en 2014, ces directives concilient cohérence et examen individuel.
  status: standing
  terms: [acte administratif unilatéral, pouvoir réglementaire]
- headword: Ville Nouvelle Est
  court: conseilEtat
  formation: Assemblée
  date: 1971-05-28
  docket: "78825"
  domain: administrative
  minLevel: 4
  plain: On ne peut exproprier pour un projet que si ses inconvénients ne sont pas excessifs par rapport à ses avantages.
  principle: Une opération n'est d'utilité publique que si ses atteintes à la propriété, son coût et ses inconvénients sociaux ne sont pas excessifs au regard de son intérêt.
  facts: La création d'un ensemble universitaire et urbain près de Lille impose de démolir des maisons, dont certaines sont récentes.
  question: L'utilité publique s'apprécie-t-elle au regard du seul but de l'opération ?
  solution: Il faut en peser les avantages et les inconvénients. Vu l'importance du projet, les démolitions ne lui ôtent pas son utilité.
  significance: L'arrêt inaugure la théorie du bilan, étendue ensuite aux atteintes à l'environnement.
  status: standing
  terms: [expropriation, recours pour excès de pouvoir]
- headword: Denoyez et Chorques
  court: conseilEtat
  formation: Section
  date: 1974-05-10
  docket: "88032"
  domain: administrative
  minLevel: 4
  plain: Un service public peut avoir des prix différents selon les usagers, si leurs situations sont vraiment différentes.
  principle: Des tarifs distincts entre usagers supposent une loi, une différence de situation appréciable ou une nécessité d'intérêt général liée au service.
  facts: Deux propriétaires de résidences secondaires sur l'île de Ré réclament le tarif réduit du bac, qui distingue les insulaires, les habitants du département et les autres usagers.
  question: À quelles conditions un service public peut-il moduler ses tarifs ?
  solution: Le tarif des résidents permanents de l'île est justifié et ne s'étend pas aux vacanciers. Celui des autres habitants du département est illégal.
  significance: L'arrêt fixe la grille d'analyse de l'égalité entre usagers.
  status: standing
  terms: [principe d'égalité, service public]
- headword: GISTI (1978)
  court: conseilEtat
  formation: Assemblée
  date: 1978-12-08
  docket: "10097"
  domain: administrative
  plain: Un étranger installé légalement en France a le droit d'y faire venir son conjoint et ses enfants.
  principle: Les étrangers en séjour régulier ont, comme les nationaux, le droit de mener une vie familiale normale.
  facts: Un décret de 1977 suspend pour trois ans le regroupement familial, sauf pour les proches qui renoncent à travailler.
  question: Le Gouvernement peut-il subordonner la venue des familles à une interdiction générale d'emploi ?
  solution: Il peut encadrer ce droit, mais non interdire de façon générale aux membres de la famille de travailler. Le décret est annulé.
  significance: Le juge tire du Préambule de 1946 un nouveau principe général du droit.
  status: standing
  terms: [principe général du droit]
- headword: Cohn-Bendit
  court: conseilEtat
  formation: Assemblée
  date: 1978-12-22
  docket: "11604"
  domain: administrative
  plain: Un particulier ne peut pas s'appuyer sur une directive européenne pour contester une décision qui le vise personnellement.
  principle: Une directive communautaire ne peut pas être invoquée à l'appui d'un recours contre un acte administratif individuel.
  facts: Expulsé en 1968, le dirigeant étudiant conteste le refus d'abroger cette mesure, en invoquant une directive de 1964.
  question: Une directive non transposée produit-elle un effet direct ?
  solution: Les directives ne s'adressent qu'aux États, si précises soient-elles. Le moyen est écarté, sans renvoi à la Cour de justice.
  significance: L'arrêt marque une résistance ouverte à la jurisprudence Van Duyn.
  status: overruled
  statusNote: Solution abandonnée par l'arrêt Perreux du 30 octobre 2009.
  terms: [directive, effet direct]
- headword: Alitalia
  otherNames: [Compagnie Alitalia]
  court: conseilEtat
  formation: Assemblée
  date: 1989-02-03
  docket: "74052"
  domain: administrative
  plain: L'administration doit supprimer un règlement illégal quand on le lui demande.
  principle: L'autorité saisie d'une demande en ce sens doit abroger un règlement illégal, qu'il le soit depuis l'origine ou qu'il le soit devenu.
  facts: Une compagnie aérienne demande l'abrogation de dispositions réglementaires qui limitent la déduction de la TVA, contrairement à une directive de 1977.
  question: L'administration peut-elle maintenir un règlement incompatible avec une directive ?
  solution: Passé le délai de transposition, elle ne peut ni conserver ni édicter un tel règlement. Le refus est partiellement annulé.
  significance: L'arrêt permet de contester un règlement à toute époque et renforce l'autorité des directives.
  status: codified
  statusNote: La règle figure à l'article L. 243-2 du Code des relations entre le public et l'administration.
  terms: [acte administratif unilatéral, directive, principe de légalité]
- headword: Nicolo
  court: conseilEtat
  formation: Assemblée
  date: 1989-10-20
  docket: "108243"
  domain: administrative
  minLevel: 4
  plain: Le juge administratif fait passer les traités avant les lois, même plus récentes.
  principle: Le juge administratif contrôle la compatibilité d'une loi avec un traité, même lorsqu'elle lui est postérieure.
  facts: Un électeur conteste les élections européennes de 1989, parce que les Français d'outre-mer y ont pris part en vertu d'une loi de 1977.
  question: Le juge administratif peut-il confronter une loi à un traité antérieur ?
  solution: La loi n'est pas incompatible avec le traité de Rome. En rejetant la protestation pour ce motif, le Conseil d'État accepte d'exercer le contrôle.
  significance: Il abandonne la jurisprudence dite des semoules, de 1968, et rejoint la Cour de cassation.
  status: standing
  terms: [contrôle de conventionnalité, traité, hiérarchie des normes]
- headword: Époux V.
  court: conseilEtat
  formation: Assemblée
  date: 1992-04-10
  docket: "79027"
  domain: administrative
  plain: Un hôpital public doit réparer les erreurs de ses médecins, même si elles ne sont pas d'une gravité exceptionnelle.
  principle: La responsabilité de l'hôpital public pour un acte médical n'est plus subordonnée à une faute lourde.
  facts: Une série d'erreurs pendant une césarienne sous péridurale provoque un arrêt cardiaque et de graves séquelles.
  question: La victime d'un acte médical doit-elle établir une faute lourde ?
  solution: Ces erreurs constituent une faute médicale, qui suffit à engager la responsabilité de l'hôpital.
  significance: L'arrêt ouvre le déclin général de la faute lourde.
  status: codified
  statusNote: La loi du 4 mars 2002 fonde la responsabilité médicale sur la faute, sans condition de gravité.
  terms: [responsabilité administrative, faute de service]
- headword: Bianchi
  court: conseilEtat
  formation: Assemblée
  date: 1993-04-09
  docket: "69336"
  domain: administrative
  minLevel: 6
  plain: Un patient très gravement atteint par un risque rare d'un examen peut être indemnisé, même sans erreur des médecins.
  principle: L'hôpital répond sans faute du risque connu mais exceptionnel d'un acte médical nécessaire, s'il cause un dommage d'une extrême gravité.
  facts: Un patient reste tétraplégique après une artériographie vertébrale réalisée sans aucune faute.
  question: L'aléa thérapeutique peut-il engager la responsabilité du service hospitalier ?
  solution: Le dommage, sans rapport avec l'état initial d'un patient que rien n'y prédisposait, doit être réparé par l'hôpital.
  significance: Le juge administratif indemnise l'aléa thérapeutique, ce que la Cour de cassation refusera.
  status: qualified
  statusNote: Depuis la loi du 4 mars 2002, ces accidents sont indemnisés par la solidarité nationale.
  terms: [responsabilité sans faute, responsabilité administrative]
- headword: Marie
  otherNames: [Hardouin et Marie]
  court: conseilEtat
  formation: Assemblée
  date: 1995-02-17
  docket: "97754"
  domain: administrative
  plain: Un détenu peut contester devant le juge son placement en cellule disciplinaire.
  principle: Par sa nature et sa gravité, la punition de cellule infligée à un détenu n'est pas une mesure d'ordre intérieur et peut être attaquée.
  facts: Un détenu de Fleury-Mérogis se plaint d'un défaut de soins auprès d'une inspection. Il est puni de huit jours de cellule avec sursis.
  question: Une sanction disciplinaire pénitentiaire est-elle susceptible de recours ?
  solution: Le recours est recevable. Les faits ne justifiant pas une sanction, celle-ci est annulée.
  significance: Avec l'arrêt Hardouin du même jour, relatif à un militaire, il réduit fortement les mesures d'ordre intérieur.
  status: standing
  terms: [recours pour excès de pouvoir, acte administratif unilatéral]
- headword: Commune de Morsang-sur-Orge
  otherNames: [Morsang-sur-Orge, Lancer de nain]
  court: conseilEtat
  formation: Assemblée
  date: 1995-10-27
  docket: "136727"
  domain: administrative
  minLevel: 3
  plain: Un maire peut interdire un spectacle qui traite une personne comme un objet, même si elle est d'accord.
  principle: Le respect de la dignité de la personne humaine est une composante de l'ordre public, protégée même sans circonstances locales particulières.
  facts: Un maire interdit une attraction de discothèque où les clients lancent une personne de petite taille, consentante et rémunérée.
  question: La police municipale peut-elle interdire un spectacle qui ne menace ni la sécurité, ni la tranquillité, ni la salubrité ?
  solution: Utiliser comme projectile une personne handicapée porte par soi-même atteinte à la dignité humaine. L'interdiction est légale.
  significance: L'ordre public acquiert une dimension immatérielle, opposable à l'intéressé lui-même.
  status: standing
  terms: [dignité de la personne humaine, ordre public, police administrative]
- headword: Koné
  court: conseilEtat
  formation: Assemblée
  date: 1996-07-03
  docket: "169219"
  domain: administrative
  plain: La France doit refuser de livrer un étranger à un pays qui le réclame pour des raisons politiques.
  principle: Un principe fondamental reconnu par les lois de la République oblige à refuser l'extradition demandée dans un but politique.
  facts: Un Malien conteste son extradition. L'accord franco-malien exclut les infractions politiques, mais ne dit rien des demandes faites dans un but politique.
  question: Le silence du traité permet-il une extradition à but politique ?
  solution: L'accord doit être lu conformément au principe constitutionnel qui l'interdit. Ce but n'étant pas établi, le recours est rejeté.
  significance: Le Conseil d'État dégage lui-même un principe constitutionnel et y soumet l'interprétation d'un traité.
  status: standing
  terms: [extradition, bloc de constitutionnalité, traité]
- headword: Aquarone
  court: conseilEtat
  formation: Assemblée
  date: 1997-06-06
  docket: "148683"
  domain: international
  minLevel: 6
  plain: Une règle non écrite suivie entre les pays ne l'emporte pas, en France, sur la loi.
  principle: Le juge administratif ne fait pas prévaloir la coutume internationale sur la loi.
  facts: Un ancien greffier de la Cour internationale de justice, installé en France, invoque une coutume pour soustraire sa pension à l'impôt.
  question: La coutume internationale a-t-elle, comme les traités, une autorité supérieure à la loi ?
  solution: Ni l'article 55 de la Constitution ni aucune autre norme constitutionnelle ne le prévoit. L'imposition est maintenue.
  significance: La coutume s'applique en droit interne, mais à un rang inférieur à celui des traités.
  status: standing
  terms: [coutume internationale, hiérarchie des normes]
- headword: Sarran
  otherNames: [Sarran et Levacher]
  court: conseilEtat
  formation: Assemblée
  date: 1998-10-30
  docket: "200286"
  domain: administrative
  plain: Pour le juge administratif français, la Constitution passe avant les traités.
  principle: La suprématie des engagements internationaux ne s'applique pas, dans l'ordre interne, aux dispositions de nature constitutionnelle.
  facts: Des habitants de Nouvelle-Calédonie, exclus d'une consultation faute de dix ans de résidence, invoquent des traités contre un décret qui applique l'article 76 de la Constitution.
  question: Un traité peut-il faire écarter une règle constitutionnelle ?
  solution: L'article 55 ne place les traités qu'au-dessus des lois. Le moyen est écarté et le recours rejeté.
  significance: L'arrêt place la Constitution au sommet de l'ordre interne ; la Cour de cassation suit en 2000.
  status: standing
  terms: [hiérarchie des normes, Constitution, traité]
- headword: Didier
  court: conseilEtat
  formation: Assemblée
  date: 1999-12-03
  docket: "207434"
  domain: administrative
  minLevel: 6
  plain: Une autorité qui inflige des sanctions doit être impartiale, même si elle n'est pas un tribunal.
  principle: L'exigence européenne d'impartialité peut être invoquée contre une autorité administrative qui prononce des sanctions, bien qu'elle ne soit pas une juridiction.
  facts: Sanctionné par le Conseil des marchés financiers, un professionnel critique la participation du rapporteur au délibéré.
  question: L'article 6 de la Convention européenne s'applique-t-il dès la phase administrative de la sanction ?
  solution: Le moyen est opérant, vu la nature et les attributions de l'organisme. Le rapporteur n'ayant pas de pouvoir de poursuite, l'impartialité est respectée.
  significance: Les garanties du procès équitable gagnent les autorités de régulation.
  status: standing
  terms: [procès équitable]
- headword: Ternon
  court: conseilEtat
  formation: Assemblée
  date: 2001-10-26
  docket: "197018"
  domain: administrative
  plain: L'administration n'a que quatre mois pour reprendre un avantage qu'elle a accordé illégalement.
  principle: Une décision individuelle explicite créatrice de droits ne peut être retirée, si elle est illégale, que dans les quatre mois de son adoption.
  facts: Une région retire, plusieurs années après l'avoir pris, l'arrêté qui titularisait l'un de ses agents.
  question: Le retrait reste-t-il possible tant que le délai de recours des tiers n'a pas couru ?
  solution: Sauf texte contraire ou demande du bénéficiaire, il est enfermé dans un délai propre de quatre mois. Le retrait est illégal.
  significance: L'arrêt dissocie le délai de retrait du délai de recours, que liait la jurisprudence Dame Cachet.
  status: codified
  statusNote: La règle est généralisée par l'article L. 242-1 du Code des relations entre le public et l'administration.
  terms: [acte administratif unilatéral]
- headword: Papon
  court: conseilEtat
  formation: Assemblée
  date: 2002-04-12
  docket: "238689"
  domain: administrative
  minLevel: 4
  plain: L'État d'aujourd'hui répond des fautes de l'administration de Vichy dans la déportation des Juifs.
  principle: Le concours de l'administration de Vichy aux déportations est une faute de service qui engage l'État, à côté de la faute personnelle de l'agent.
  facts: Condamné pour complicité de crimes contre l'humanité, l'ancien secrétaire général de la préfecture de la Gironde demande que l'État paie les sommes dues aux parties civiles.
  question: L'État républicain doit-il supporter une part de ces condamnations ?
  solution: La faute personnelle est inexcusable, mais l'administration a elle-même facilité les déportations. L'État supporte la moitié de la somme.
  significance: L'arrêt met fin à l'irresponsabilité de l'État pour les actes du régime de Vichy.
  status: standing
  terms: [faute personnelle, faute de service, responsabilité administrative]
- headword: Magiera
  court: conseilEtat
  formation: Assemblée
  date: 2002-06-28
  docket: "239575"
  domain: administrative
  minLevel: 4
  plain: L'État doit dédommager celui dont le procès a duré beaucoup trop longtemps.
  principle: La méconnaissance du délai raisonnable de jugement par la juridiction administrative engage la responsabilité de l'État sans faute lourde.
  facts: Un tribunal administratif met sept ans et demi à juger une affaire de travaux publics sans difficulté particulière.
  question: La lenteur de la justice administrative ouvre-t-elle droit à réparation ?
  solution: Le délai, apprécié globalement et concrètement, était excessif. La condamnation de l'État est confirmée.
  significance: Sous l'influence de la Cour européenne, l'arrêt écarte sur ce point la faute lourde exigée par la jurisprudence Darmont.
  status: standing
  terms: [procès équitable, responsabilité administrative]
- headword: Société Schneider Electric
  otherNames: [Schneider Electric]
  court: conseilEtat
  formation: Assemblée
  date: 2002-06-28
  docket: "232276"
  domain: tax
  minLevel: 6
  plain: Le juge vérifie d'abord que la loi française permet de taxer, puis seulement qu'aucun accord avec un autre pays ne s'y oppose.
  principle: Une convention contre les doubles impositions est subsidiaire et ne peut, par elle-même, servir de base légale à l'impôt.
  facts: Une société française est imposée sur les bénéfices de sa filiale suisse, soumise à un régime fiscal privilégié.
  question: Comment s'articulent la loi fiscale et une convention bilatérale ?
  solution: Le juge examine d'abord la loi nationale, puis la convention. Celle-ci faisait ici obstacle à l'imposition prévue par l'article 209 B du Code général des impôts.
  significance: L'arrêt consacre le principe de subsidiarité des conventions fiscales.
  status: standing
  terms: [impôt sur les sociétés, traité]
- headword: Duvignères
  court: conseilEtat
  formation: Section
  date: 2002-12-18
  docket: "233618"
  domain: administrative
  plain: Une circulaire peut être attaquée dès qu'elle donne des ordres, et pas seulement des explications.
  principle: Les dispositions impératives à caractère général d'une circulaire font grief et peuvent être déférées au juge de l'excès de pouvoir.
  facts: Une justiciable conteste un décret et une circulaire qui comptent l'aide personnalisée au logement dans les ressources retenues pour l'aide juridictionnelle.
  question: Une circulaire qui se borne à répéter un décret est-elle attaquable ?
  solution: Elle l'est dès qu'elle est impérative. Réitérant une règle contraire à l'égalité, elle devait être abrogée.
  significance: Le critère de l'impérativité remplace la distinction entre circulaires réglementaires et interprétatives, issue de l'arrêt Notre-Dame du Kreisker.
  status: qualified
  statusNote: L'arrêt GISTI du 12 juin 2020 englobe ce critère dans celui, plus large, des effets notables.
  terms: [recours pour excès de pouvoir, acte administratif unilatéral]
- headword: Association AC !
  otherNames: [AC]
  court: conseilEtat
  formation: Assemblée
  date: 2004-05-11
  docket: "255886"
  domain: administrative
  plain: Le juge peut décider qu'une annulation ne vaudra que pour l'avenir, quand effacer le passé ferait trop de dégâts.
  principle: Le juge peut moduler dans le temps les effets d'une annulation dont la rétroactivité aurait des conséquences manifestement excessives.
  facts: Des associations de chômeurs attaquent l'agrément d'accords d'assurance chômage, donné après une consultation irrégulière.
  question: Une annulation doit-elle toujours être rétroactive ?
  solution: À titre exceptionnel, le juge peut préserver les effets passés ou différer l'annulation. Il le fait ici pour assurer la continuité du régime.
  significance: Le juge de l'excès de pouvoir prend désormais en charge les conséquences de ses décisions.
  status: standing
  terms: [recours pour excès de pouvoir]
- headword: KPMG
  otherNames: [Société KPMG]
  court: conseilEtat
  formation: Assemblée
  date: 2006-03-24
  docket: "288460"
  domain: administrative
  plain: Quand elle change brusquement les règles, l'administration doit laisser le temps de s'adapter.
  principle: La sécurité juridique oblige le pouvoir réglementaire à édicter les mesures transitoires qu'appelle une réglementation nouvelle.
  facts: Un décret approuve le code de déontologie des commissaires aux comptes, qui s'applique immédiatement aux contrats en cours.
  question: Une réglementation peut-elle bouleverser sans délai des relations contractuelles légalement nouées ?
  solution: Les perturbations étant excessives, le décret est annulé en tant qu'il ne prévoit pas de transition.
  significance: L'arrêt consacre expressément le principe de sécurité juridique en droit interne.
  status: codified
  statusNote: La règle figure à l'article L. 221-5 du Code des relations entre le public et l'administration.
  terms: [principe général du droit, pouvoir réglementaire]
- headword: Société Janfin
  otherNames: [Janfin]
  court: conseilEtat
  formation: Section
  date: 2006-09-27
  docket: "260050"
  domain: tax
  minLevel: 6
  plain: Le fisc peut ignorer un montage qui respecte la lettre de la loi mais n'a pas d'autre but que d'échapper à l'impôt.
  principle: Même hors de la procédure légale d'abus de droit, le fisc peut écarter pour fraude à la loi un acte à but exclusivement fiscal, contraire aux objectifs du texte.
  facts: Une société achète et revend des titres autour de la distribution de dividendes, pour payer son impôt avec les avoirs fiscaux obtenus.
  question: L'administration peut-elle combattre un montage que ne vise pas l'article L. 64 du Livre des procédures fiscales ?
  solution: Elle le peut en prouvant la fraude à la loi. Faute pour elle de s'être placée sur ce terrain, la société obtient gain de cause.
  significance: L'arrêt rattache l'abus de droit fiscal à un principe général de répression de la fraude.
  status: codified
  statusNote: L'article L. 64 du Livre des procédures fiscales reprend cette définition depuis la réforme de 2008.
  terms: [abus de droit, impôt sur les sociétés]
- headword: Arcelor
  otherNames: [Société Arcelor Atlantique et Lorraine]
  court: conseilEtat
  formation: Assemblée
  date: 2007-02-08
  docket: "287110"
  domain: administrative
  plain: Quand un décret recopie une directive, le juge le contrôle au regard du droit européen si celui-ci protège autant que la Constitution.
  principle: Le grief constitutionnel contre un décret transposant une directive précise s'examine au regard du droit de l'Union, si celui-ci offre une protection équivalente.
  facts: Des sidérurgistes soumis aux quotas d'émission de gaz à effet de serre invoquent l'égalité, car les industries du plastique et de l'aluminium y échappent.
  question: Comment contrôler la constitutionnalité d'un décret qui reproduit une directive ?
  solution: L'égalité étant aussi garantie par le droit communautaire, le Conseil d'État interroge la Cour de justice sur la validité de la directive.
  significance: L'arrêt concilie la suprématie de la Constitution et l'exigence de transposition. Sans équivalent européen, le juge contrôle directement le décret.
  status: standing
  terms: [directive, hiérarchie des normes, renvoi préjudiciel]
- headword: Gardedieu
  court: conseilEtat
  formation: Assemblée
  date: 2007-02-08
  docket: "279522"
  domain: administrative
  plain: L'État doit réparer les torts causés par une loi contraire à un traité.
  principle: L'État doit réparer tous les préjudices nés d'une loi adoptée en méconnaissance des engagements internationaux de la France.
  facts: Un chirurgien-dentiste perd son procès contre sa caisse de retraite à cause d'une loi qui valide rétroactivement des appels de cotisations.
  question: Une loi contraire à un traité engage-t-elle la responsabilité de l'État ?
  solution: Sans motif impérieux d'intérêt général, la validation violait le droit à un procès équitable. L'État est condamné.
  significance: Ce régime, à la différence de celui de l'arrêt La Fleurette, n'exige pas de préjudice grave et spécial.
  status: standing
  terms: [responsabilité administrative, contrôle de conventionnalité, loi, traité]
- headword: APREI
  otherNames: [Association du personnel relevant des établissements pour inadaptés]
  court: conseilEtat
  formation: Section
  date: 2007-02-22
  docket: "264541"
  domain: administrative
  plain: Une association sans pouvoir particulier peut gérer un service public si tout montre que l'administration a voulu le lui confier.
  principle: Même sans prérogatives de puissance publique, une personne privée gère un service public si un faisceau d'indices révèle que l'administration a entendu le lui confier.
  facts: Une association demande des documents à l'organisme privé qui gère un centre d'aide par le travail. Ils ne sont communicables que s'il est chargé d'un service public.
  question: À quoi reconnaît-on qu'une personne privée assure un service public ?
  solution: Dans le silence de la loi comptent l'intérêt général, les conditions de création et de fonctionnement, les obligations et le contrôle. Ici, le législateur avait exclu cette qualification.
  significance: L'arrêt complète la jurisprudence Narcy de 1963, qui exigeait des prérogatives de puissance publique.
  status: standing
  terms: [service public]
- headword: Commune d'Annecy
  otherNames: [Annecy]
  court: conseilEtat
  formation: Assemblée
  date: 2008-10-03
  docket: "297931"
  domain: administrative
  minLevel: 4
  plain: La Charte de l'environnement est une vraie règle de droit, que l'administration doit respecter.
  principle: Tous les droits et devoirs de la Charte de l'environnement ont valeur constitutionnelle et s'imposent aux autorités administratives.
  facts: Une ville attaque un décret sur la délimitation des zones protégées autour des grands lacs de montagne, en invoquant le droit du public à participer.
  question: La Charte de l'environnement peut-elle être invoquée contre un décret ?
  solution: Son article 7 réserve à la loi les conditions de la participation du public. Le décret est annulé pour incompétence.
  significance: Le Conseil d'État reconnaît la pleine portée de la Charte, peu après le Conseil constitutionnel.
  status: standing
  terms: [bloc de constitutionnalité, pouvoir réglementaire]
- headword: Perreux
  court: conseilEtat
  formation: Assemblée
  date: 2009-10-30
  docket: "298348"
  domain: administrative
  plain: Chacun peut opposer à l'administration une directive européenne claire que la France a tardé à appliquer.
  principle: Passé le délai de transposition, les dispositions précises et inconditionnelles d'une directive sont invocables contre un acte administratif même non réglementaire.
  facts: Une magistrate s'estime écartée d'un poste en raison de son engagement syndical. Elle invoque les règles de preuve d'une directive non transposée.
  question: Une directive peut-elle être invoquée contre une décision individuelle ?
  solution: Elle le peut, mais la disposition en cause n'était pas inconditionnelle. Le juge définit lui-même un régime de preuve adapté, puis rejette le recours.
  significance: L'arrêt abandonne la jurisprudence Cohn-Bendit.
  status: standing
  terms: [directive, effet direct]
- headword: Béziers I
  otherNames: [Commune de Béziers]
  court: conseilEtat
  formation: Assemblée
  date: 2009-12-28
  docket: "304802"
  domain: administrative
  plain: Une collectivité ne peut pas profiter d'un petit défaut de forme pour échapper au contrat qu'elle a signé.
  principle: La loyauté des relations contractuelles impose d'appliquer le contrat entre les parties, sauf contenu illicite ou vice d'une particulière gravité.
  facts: Deux communes conviennent de partager les recettes fiscales d'une zone industrielle. L'une se dégage, puis invoque la signature du contrat avant la transmission des délibérations au préfet.
  question: Toute irrégularité oblige-t-elle le juge à écarter le contrat ?
  solution: Ce vice n'est pas assez grave pour empêcher de régler le litige sur le terrain contractuel.
  significance: La nullité cesse d'être automatique ; le juge choisit entre poursuite, régularisation, résiliation et annulation.
  status: standing
  terms: [contrat administratif, recours de plein contentieux]
- headword: Danthony
  court: conseilEtat
  formation: Assemblée
  date: 2011-12-23
  docket: "335033"
  domain: administrative
  plain: Une erreur de procédure ne fait annuler une décision que si elle a pu changer le résultat ou a retiré une protection à quelqu'un.
  principle: Un vice de procédure n'entraîne l'illégalité que s'il a pu influer sur le sens de la décision ou a privé les intéressés d'une garantie.
  facts: Deux écoles normales supérieures demandent leur regroupement à Lyon sans avoir consulté au préalable leurs comités techniques paritaires.
  question: Toute irrégularité de la procédure préalable justifie-t-elle l'annulation ?
  solution: Non, mais celle-ci a privé les représentants du personnel d'une garantie. Le décret est annulé avec effet différé.
  significance: Une appréciation concrète remplace la distinction entre formalités substantielles et accessoires.
  status: standing
  terms: [recours pour excès de pouvoir, acte administratif unilatéral]
- headword: Département de Tarn-et-Garonne
  otherNames: [Tarn-et-Garonne]
  court: conseilEtat
  formation: Assemblée
  date: 2014-04-04
  docket: "358994"
  domain: administrative
  plain: Toute personne vraiment lésée par un contrat public peut l'attaquer directement, même si elle ne l'a pas signé.
  principle: Tout tiers lésé de façon suffisamment directe et certaine peut contester la validité d'un contrat administratif devant le juge du contrat.
  facts: Un conseiller général attaque la délibération qui autorise la signature d'un marché de location de véhicules.
  question: Les tiers doivent-ils agir contre les actes détachables ou contre le contrat lui-même ?
  solution: Pour les contrats à venir, ils disposent d'un recours de pleine juridiction. Hormis le préfet et les élus, ils n'invoquent que les vices liés à leur intérêt ou les plus graves.
  significance: L'arrêt élargit le recours Tropic de 2007 et ferme pour l'essentiel la voie de l'acte détachable, ouverte par l'arrêt Martin de 1905.
  status: standing
  terms: [contrat administratif, recours de plein contentieux]
- headword: Fairvesta
  otherNames: [Société Fairvesta International]
  court: conseilEtat
  formation: Assemblée
  date: 2016-03-21
  docket: "368082"
  domain: administrative
  plain: Une simple mise en garde publiée par un régulateur peut être attaquée si elle a des conséquences importantes.
  principle: Les actes de droit souple des autorités de régulation sont attaquables s'ils produisent des effets notables ou visent à influer sur les comportements.
  facts: L'Autorité des marchés financiers publie des communiqués qui alertent les épargnants sur des placements immobiliers. Les souscriptions chutent.
  question: Un acte sans effet juridique peut-il faire l'objet d'un recours pour excès de pouvoir ?
  solution: Vu leurs effets économiques, les communiqués sont attaquables. Le recours est rejeté au fond.
  significance: Avec l'arrêt Numericable du même jour, il ouvre le prétoire au droit souple.
  status: standing
  terms: [recours pour excès de pouvoir, acte administratif unilatéral]
- headword: Czabaj
  court: conseilEtat
  formation: Assemblée
  date: 2016-07-13
  docket: "387763"
  domain: administrative
  plain: Même mal informé de ses recours, on ne peut pas contester une décision des années après l'avoir reçue.
  principle: Faute de mention des voies et délais de recours, une décision individuelle connue ne peut être contestée que dans un délai raisonnable, en principe d'un an.
  facts: Un ancien policier attaque en 2014 l'arrêté de 1991 qui liquide sa pension, dont la notification n'indiquait pas la juridiction compétente.
  question: Une notification incomplète permet-elle d'agir indéfiniment ?
  solution: La sécurité juridique s'y oppose. Formé plus de vingt-deux ans après, le recours est tardif.
  significance: Ce délai prétorien, très discuté, a été largement étendu. La Cour de cassation a refusé de l'adopter en 2024.
  status: standing
  terms: [recours pour excès de pouvoir]
- headword: GISTI (2020)
  court: conseilEtat
  formation: Section
  date: 2020-06-12
  docket: "418142"
  domain: administrative
  plain: Une simple note interne de l'administration peut être attaquée si elle pèse vraiment sur la situation des gens.
  principle: Tout document de portée générale d'une autorité publique est attaquable s'il peut avoir des effets notables sur d'autres que les agents chargés de l'appliquer.
  facts: Une note de la police aux frontières signale une fraude généralisée aux actes d'état civil guinéens et préconise des avis défavorables.
  question: Une telle note est-elle susceptible de recours pour excès de pouvoir ?
  solution: Elle l'est, en raison de ses effets sur les ressortissants guinéens. N'interdisant pas l'examen de chaque cas, elle est légale.
  significance: L'arrêt unifie le régime contentieux des circulaires, des lignes directrices et du droit souple.
  status: standing
  terms: [recours pour excès de pouvoir, acte administratif unilatéral]
